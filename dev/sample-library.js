export async function writeSampleLibrary() {
  return null;
}
