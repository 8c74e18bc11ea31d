import { ApiError } from '../http/ApiError';

export function assertWithinUptoChapter(
  chapters: { chapterIndex: number }[],
  uptoChapter: number,
): void {
  const beyond = chapters.find(({ chapterIndex }) => chapterIndex > uptoChapter);
  if (beyond) {
    throw new ApiError(
      'beyondUptoChapter',
      `chapterIndex ${beyond.chapterIndex} exceeds uptoChapter ${uptoChapter}.`,
    );
  }
}
