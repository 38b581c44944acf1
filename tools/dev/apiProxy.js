const { request } = require('node:http');

const firstSegment = (path) => path.split(/[/?]/)[1];

/** Wraps Metro's middleware, and passes requests under the API's paths on to the API at `url`. */
function withApiProxy(metro, { url, paths }) {
  const apiSegments = new Set(paths.map(firstSegment));
  return (incoming, response, next) => {
    if (!apiSegments.has(firstSegment(incoming.url))) return metro(incoming, response, next);
    const { method, headers, url: path } = incoming;
    const forwarded = request(url, { method, headers, path }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(forwarded).on('error', () => response.destroy());
  };
}

module.exports = { withApiProxy };
