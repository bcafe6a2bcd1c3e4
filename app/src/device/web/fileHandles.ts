/** A folder in the browser's private file storage. */
export async function folderHandle(folder: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(folder, { create: true });
}

export async function fileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const [folder = '', name = ''] = path.split('/');
  return (await folderHandle(folder)).getFileHandle(name, options);
}
