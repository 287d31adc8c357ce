/** The games' rules use these units; GameStage scales them to the screen. */
export const STAGE_WIDTH = 320;
export const STAGE_HEIGHT = 480;
export const STAGE_VIEW_BOX = `0 0 ${STAGE_WIDTH} ${STAGE_HEIGHT}`;
