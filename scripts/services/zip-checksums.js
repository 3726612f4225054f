/** The signatures, fixed lengths and field offsets of the zip records that are read here. */
const END_RECORD = {signature: 0x06054b50, length: 22, directoryOffset: 16};
const ZIP64_LOCATOR = {length: 20, endRecordOffset: 8};
const ZIP64_END_RECORD = {directoryOffset: 48};
const ENTRY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  checksum: 16,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};

/** The value of a 32-bit field whose true value is in a Zip64 record. */
const ZIP64_SENTINEL = 0xffffffff;

function findCentralDirectory(view) {
  const readUint32 = (offset) => view.getUint32(offset, true);
  let endOffset = view.byteLength - END_RECORD.length;
  // A comment can follow the record.
  while (readUint32(endOffset) !== END_RECORD.signature) {
    endOffset--;
  }
  const directoryOffset = readUint32(endOffset + END_RECORD.directoryOffset);
  if (directoryOffset !== ZIP64_SENTINEL) {
    return directoryOffset;
  }
  const zip64EndOffset = readUint32(
    endOffset - ZIP64_LOCATOR.length + ZIP64_LOCATOR.endRecordOffset,
  );
  return readUint32(zip64EndOffset + ZIP64_END_RECORD.directoryOffset);
}

/**
 * Reads the checksums in the central directory, which fflate neither verifies nor exposes.
 * @param {Uint8Array} archive
 * @returns {number[]} The signed CRC-32 of each entry, in directory order.
 */
export function readZipChecksums(archive) {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const checksums = [];
  let offset = findCentralDirectory(view);
  while (view.getUint32(offset, true) === ENTRY_HEADER.signature) {
    checksums.push(view.getInt32(offset + ENTRY_HEADER.checksum, true));
    offset +=
      ENTRY_HEADER.length +
      view.getUint16(offset + ENTRY_HEADER.nameLength, true) +
      view.getUint16(offset + ENTRY_HEADER.extraLength, true) +
      view.getUint16(offset + ENTRY_HEADER.commentLength, true);
  }
  return checksums;
}
