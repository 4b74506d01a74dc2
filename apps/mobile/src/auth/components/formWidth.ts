export const FORM_WIDTH = 440;
