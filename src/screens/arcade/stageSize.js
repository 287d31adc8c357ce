/** The games' rules use these units; GameStage scales them to the screen. */
export const STAGE_WIDTH = 320;
export const STAGE_HEIGHT = 480;
