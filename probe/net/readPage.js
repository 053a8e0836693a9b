const {MAX_PAGE_BYTES} = require('../../rules/limits');
const {TIMED_OUT, CheckFailure} = require('../failures');
const {exchange} = require('./exchange');
const {findKeyword} = require('./findKeyword');

// Sends a GET and gives the reply's {status, headers}. The body is read, and
// searched for any `keyword`, only if `wantsBody(head)` says so.
const readPage = async (socket, request, deadline, stopwatch) => {
  const {path, headers, keyword, wantsBody} = request;
  let head;
  let search;
  let bytes = 0;

  const read = new Promise((resolve, reject) => {
    const onHead = received => {
      stopwatch.lap('waitMs');
      if (!wantsBody(received)) {
        resolve(received);
        return;
      }
      head = received;
      if (keyword) {
        search = findKeyword(keyword, head.headers);
        search.found.then(() => resolve(head), reject);
        deadline.atEnd(() => search.sink.destroy());
      }
    };
    const onEnd = () => (search ? search.sink.end() : resolve(head));
    const onBody = chunk => {
      if (bytes < MAX_PAGE_BYTES) {
        bytes += chunk.length;
        search?.sink.write(chunk);
        if (bytes >= MAX_PAGE_BYTES) {
          onEnd();
        }
      }
    };
    exchange(socket, path, headers, {onHead, onBody}).then(onEnd, reject);
  });

  try {
    const received = await deadline.race(read);
    if (head) {
      stopwatch.lap('downloadMs');
    }
    return received;
  } catch (error) {
    if (!head || error.message !== TIMED_OUT) {
      throw error;
    }
    if (keyword) {
      throw new CheckFailure('Timed out before the keyword was found');
    }
    // A page that never ends, such as a stream, has answered; its time is that to the headers.
    return head;
  }
};

module.exports = {readPage};
