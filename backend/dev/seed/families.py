from dev.accounts import create_sample_family, create_sample_user


def seed_families() -> None:
    create_sample_user("admin", "admin")
    create_sample_family("emma", "Emma", is_subscriber=True)
    create_sample_family("yuki", "Yuki", district="1033", language="ja", is_subscriber=True)
    create_sample_family("ploy", "Ploy", district="1014", language="th", is_subscriber=True)
    create_sample_family("claire", "Claire", district="1028", language="fr", free_views_used=2)
    create_sample_family("wei", "Wei", district="1017", language="zh", free_views_used=5)
