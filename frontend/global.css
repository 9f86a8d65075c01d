@tailwind base;
@tailwind utilities;

/* Tailwind's block images would shift every line of text in a captured view. */
img {
  display: inline-block;
}

/* Korean wraps between words. */
body {
  word-break: keep-all;
}

/* A field shows focus with its own border. */
input,
textarea {
  outline: none;
}
