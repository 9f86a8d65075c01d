// A pool worker that answers with its process id, unless it is told to crash or to hang.
process.on('message', ({ mood }: { mood: 'willing' | 'crash' | 'hang' }) => {
  if (mood === 'crash') process.exit(1);
  if (mood === 'willing') process.send?.(process.pid);
});
