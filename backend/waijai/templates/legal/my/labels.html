{% set terms = "စည်းကမ်းချက်များ" %}
{% set privacy = "ကိုယ်ရေးမူဝါဒ" %}
{% set contact = "ဆက်သွယ်ရန်" %}
{% set delete_account = "အကောင့်ဖျက်ရန်" %}
{% set operator = "Waijai ကို လုပ်ကိုင်သူ -" %}
{% set translation_notice = "ဤစာမျက်နှာကို AI မော်ဒယ်က ဘာသာပြန်ထားသဖြင့် အမှားပါနိုင်သည်။" %}
{% set read_original = "အင်္ဂလိပ်မူရင်းကို ဖတ်ရန်" %}
