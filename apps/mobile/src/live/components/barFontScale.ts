/**
 * The largest text scale of the header, the advisors' names and the controls' captions. As in the
 * systems' own bars, they stop growing so that the transcript keeps its room.
 */
export const MAX_BAR_FONT_SCALE = 1.3;
