/** @type {(selector: string, onError: (image: Element) => void) => void} */
function handleImageError(selector, onError) {
  const image = document.querySelector(selector)?.querySelector('img');
  if (image?.complete && image.naturalWidth === 0) onError(image);
  else image?.addEventListener('error', () => onError(image));
}

handleImageError('.logo', (image) => image.remove());
handleImageError('.photo', () => {
  const template = /** @type {HTMLTemplateElement} */ (document.querySelector('#without-photo'));
  document.querySelector('#representative')?.replaceWith(template.content);
});
