from prometheus_client.parser import text_string_to_metric_families


def parse_metric(exposition_text, name, **labels):
    """Return the sum of the samples of `name` that have `labels`."""
    return sum(
        sample.value
        for family in text_string_to_metric_families(exposition_text)
        for sample in family.samples
        if sample.name == name and labels.items() <= sample.labels.items()
    )
