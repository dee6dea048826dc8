export const SECTION_ICONS = {
  availability: { icon: "calendar", tone: "blue" },
  bio: { icon: "chatbubble-ellipses", tone: "pink" },
  pastJobs: { icon: "briefcase", tone: "orange" },
  languageLevels: { icon: "language", tone: "purple" },
  household: { icon: "paw", tone: "olive" },
  travelDistricts: { icon: "bus", tone: "teal" },
} as const;
