import './banner.css';

const SECONDS_ON_SCREEN = 8;

interface Banner {
  id: string;
  title: string;
  body: string;
  onPress?(): void;
}

const shown = new Map<string, HTMLElement>();
const stack = Object.assign(document.createElement('div'), { className: 'banners' });

const line = (tag: 'strong' | 'span', textContent: string) =>
  Object.assign(document.createElement(tag), { textContent, dir: 'auto' });

/** Drops a card over the top of the app, as a phone does with a notification. */
export function showBanner({ id, title, body, onPress }: Banner) {
  const banner = document.createElement('button');
  banner.append(line('strong', title), ' ', line('span', body));
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };

  shown.get(id)?.remove();
  shown.set(id, banner);
  stack.prepend(banner);
  if (!stack.isConnected) {
    (document.getElementById('phone') ?? document.body).append(stack);
  }
  setTimeout(() => banner.remove(), SECONDS_ON_SCREEN * 1000);
}

export function clearBanners() {
  stack.replaceChildren();
  shown.clear();
}
