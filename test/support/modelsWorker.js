// Takes the place of the models' process. It answers with its process id, or does as it is told.
process.on('message', ({ sentences: [order] }) => {
  if (order === 'crash') process.exit(1);
  if (order === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0);
  process.send({ sentences: [String(process.pid)] });
});
