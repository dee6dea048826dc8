from typing import Literal

# A phrase is a quick reply or an interview question. The app's catalogues word each key under
# `quickReplies`. Keys are stored with messages, so none is renamed or deleted.
PhraseKey = Literal[
    "hello", "thanks", "yes", "no", "explain", "call", "start", "experience", "meet", "allWell",
    "interested", "hours", "onMyWay", "sick", "late", "tomorrow",
    "askYears", "askLeaving", "askChildAges", "askCrying", "askEmergency", "askFirstAid",
    "askCooking", "askHousework", "askPets", "askAvailability", "askExpectedSalary", "askQuestions",
    "askHousehold", "askDuties", "askPay", "askDaysOff", "askRoom",
]  # fmt: skip
