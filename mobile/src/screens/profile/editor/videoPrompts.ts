/** The topics of an introduction video, in the order in which the recorder shows them. */
export const VIDEO_PROMPTS = ["greeting", "experience", "strengths", "family"] as const;
