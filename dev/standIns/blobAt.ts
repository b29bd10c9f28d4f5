export async function blobAt(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Nothing to read at ${uri}`);
  return response.blob();
}
