export { compareFiles } from './compareFiles.ts';
export { formatBytes } from './formatBytes.ts';
export { LOW_STORAGE_BYTES, MIN_STORAGE_BYTES, storageLevel } from './storageLevel.ts';
export {
  categoryChoices,
  defaultTitle,
  findByName,
  suggestCategories,
  UNCATEGORIZED,
  videoDetailsSchema,
  type VideoCategory,
  type VideoDetails,
} from './videoRules.ts';
