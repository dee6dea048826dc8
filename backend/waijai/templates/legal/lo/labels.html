{% set terms = "ເງື່ອນໄຂການນຳໃຊ້" %}
{% set privacy = "ນະໂຍບາຍຄວາມເປັນສ່ວນຕົວ" %}
{% set contact = "ຕິດຕໍ່ພວກເຮົາ" %}
{% set delete_account = "ລຶບບັນຊີ" %}
{% set operator = "ຜູ້ໃຫ້ບໍລິການ Waijai:" %}
{% set translation_notice = "ໜ້ານີ້ແປໂດຍໂມເດວ AI ແລະ ອາດມີຂໍ້ຜິດພາດ." %}
{% set read_original = "ອ່ານຕົ້ນສະບັບພາສາອັງກິດ" %}
