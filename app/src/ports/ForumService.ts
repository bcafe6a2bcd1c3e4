export type ForumService = object;
