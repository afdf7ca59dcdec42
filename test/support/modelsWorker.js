// Replaces the model process. It replies with its process id unless the sentence names a failure.
process.on('message', ({ batch, sentences: [command] = [] }) => {
  if (batch) return process.send({ clauses: [[{ source: String(process.pid) }]] });
  if (command === 'crash') process.exit(1);
  if (command === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0);
  process.send(command === 'throw' ? { error: 'Aborted' } : { sentences: [String(process.pid)] });
});
