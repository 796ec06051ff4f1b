function handleImageError(selector: string, onError: (image: Element) => void): void {
  const image = document.querySelector(selector)?.querySelector('img');
  if (image?.complete && image.naturalWidth === 0) onError(image);
  else image?.addEventListener('error', () => onError(image));
}

handleImageError('.logo', (image) => image.remove());
handleImageError('.photo', () => {
  const template = document.querySelector('#without-photo') as HTMLTemplateElement;
  document.querySelector('#representative')?.replaceWith(template.content);
});
