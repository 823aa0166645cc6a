export const SERVER_SOURCES_FILE: string;
