{% extends "legal/base.html" %}
{% block title %}ຕິດຕໍ່ພວກເຮົາ{% endblock %}
{% block content %}
<p>ຂຽນຫາພວກເຮົາເພື່ອຂໍຄວາມຊ່ວຍເຫຼືອ, ຖາມເລື່ອງຂໍ້ມູນຂອງເຈົ້າ ຫຼື ອຸທອນການລະງັບບັນຊີ. ກະລຸນາໃຊ້ອີເມວຂອງບັນຊີເຈົ້າ.</p>
<p class="card">
  <strong>{{ operator_name }}</strong><br>
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</p>

<h2>ຕົກຢູ່ໃນອັນຕະລາຍບໍ?</h2>
<p>ໂທຫາຕຳຫຼວດ <a href="tel:191">191</a> ຫຼື ລົດໂຮງໝໍ <a href="tel:1669">1669</a>. ຖ້າຢາກລາຍງານບຸກຄົນ ໃຫ້ກົດລາຍງານໃນໂປຣໄຟລ໌, ປະກາດວຽກ ຫຼື ແຊັດຂອງຜູ້ນັ້ນ.</p>
{% endblock %}
