const renderedItems = new Map();

/** Strings among `children` become text nodes, never markup. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function createRow(title, subtitle, ...controls) {
  const text = createElement('div', {}, title, createElement('small', {}, subtitle));
  return createElement('li', {}, text, createElement('div', { className: 'buttons' }, ...controls));
}

export function createButton(label, onclick) {
  return createElement('button', { type: 'button', onclick }, label);
}

/** Renders only when `items` changed, so that polling keeps focus and text selection. */
export function renderList(container, items, createItem) {
  const json = JSON.stringify(items);
  if (renderedItems.get(container) === json) return;
  renderedItems.set(container, json);
  container.replaceChildren(...items.map(createItem));
}
