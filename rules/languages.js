export const LANGUAGES = ['en', 'ko', 'zh'];

export const DEFAULT_LANGUAGE = 'en';
