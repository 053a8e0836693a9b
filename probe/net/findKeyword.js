const {PassThrough} = require('node:stream');
const {MIMEType} = require('node:util');
const zlib = require('node:zlib');
const {getEncoding} = require('encoding-sniffer/sniffer');
const iconv = require('iconv-lite');
const {MAX_PAGE_BYTES} = require('../../rules/limits');
const {CheckFailure} = require('../failures');

// How far into a page browsers look for its declared encoding.
const SNIFFED_BYTES = 1024;

const ACCEPT_ENCODING = 'gzip, br';

// Flushing at the end lets a stream that lacks its trailer be read, as browsers do.
const unzip = () =>
  zlib.createUnzip({finishFlush: zlib.constants.Z_SYNC_FLUSH});

const DECOMPRESSORS = new Map([
  ['gzip', unzip],
  ['x-gzip', unzip],
  ['deflate', unzip],
  ['br', zlib.createBrotliDecompress],
]);

const charsetIn = contentType => {
  try {
    return new MIMEType(contentType).params.get('charset') ?? undefined;
  } catch {
    return undefined;
  }
};

const decoderFor = (start, charset) => {
  const encoding = getEncoding(start, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  return iconv.getDecoder(iconv.encodingExists(encoding) ? encoding : 'utf-8');
};

const search = async (page, keyword, charset) => {
  let start = Buffer.alloc(0);
  let decoder;
  let text = '';
  let bytes = 0;
  for await (const whole of page) {
    const chunk = whole.subarray(0, MAX_PAGE_BYTES - bytes);
    if (bytes < SNIFFED_BYTES) {
      start = Buffer.concat([start, chunk]);
      decoder = decoderFor(start, charset);
      text = decoder.write(start);
    } else {
      text = text.slice(-keyword.length) + decoder.write(chunk);
    }
    bytes += chunk.length;
    if (text.includes(keyword)) {
      return;
    }
    if (bytes >= MAX_PAGE_BYTES) {
      throw new CheckFailure(
        `Keyword not found in the first ${MAX_PAGE_BYTES / 2 ** 20} MB`,
      );
    }
  }
  throw new CheckFailure('Keyword not found');
};

// Write the body to `sink`. `found` resolves as soon as the keyword has come, and rejects if it does not.
const findKeyword = (keyword, headers) => {
  const compression = headers.get('content-encoding')?.[0].toLowerCase();
  const sink = DECOMPRESSORS.get(compression)?.() ?? new PassThrough();
  const charset = charsetIn(headers.get('content-type')?.at(-1));
  const found = search(sink, keyword, charset).catch(error => {
    throw error instanceof CheckFailure
      ? error
      : new CheckFailure('The page could not be decompressed');
  });
  return {sink, found};
};

module.exports = {ACCEPT_ENCODING, findKeyword};
