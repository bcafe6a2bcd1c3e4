interface Filed {
  path: string;
  thumbnailPath: string | null;
}

interface Mismatches<Video> {
  /** Clips that no record lists. */
  unlisted: string[];
  /** Records whose clip is gone. */
  dead: Video[];
  /** Records that have their clip but no picture of it. */
  unpictured: Video[];
  /** Pictures that no living record shows. */
  strayThumbnails: string[];
}

/** Finds where the records and the files disagree, as they may after a crash. */
export function compareFiles<Video extends Filed>(
  videos: readonly Video[],
  files: { clips: readonly string[]; thumbnails: readonly string[] },
): Mismatches<Video> {
  const clips = new Set(files.clips);
  const thumbnails = new Set<string | null>(files.thumbnails);
  const living = videos.filter(({ path }) => clips.has(path));
  const listed = new Set(living.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]));
  return {
    unlisted: files.clips.filter((path) => !listed.has(path)),
    dead: videos.filter(({ path }) => !clips.has(path)),
    unpictured: living.filter(({ thumbnailPath }) => !thumbnails.has(thumbnailPath)),
    strayThumbnails: files.thumbnails.filter((path) => !listed.has(path)),
  };
}
