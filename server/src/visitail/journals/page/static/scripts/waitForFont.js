// Even an embedded font is decoded asynchronously, which leaves one frame in the fallback font.
// This is a classic script, so that it runs before the first paint.
document.documentElement.style.visibility = 'hidden';
document.fonts.load('1em Nunito').finally(() => {
  document.documentElement.style.visibility = '';
});
