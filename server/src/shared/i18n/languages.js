export const LANGUAGES = ['en', 'my'];
