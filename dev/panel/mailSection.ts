import {createElement} from '../createElement';

interface Mail {
  recipient: string;
  subject: string;
  code: string | null;
}

const POLL_INTERVAL_MS = 2000;
const MAIL_COUNT = 3;

function createMailRow({recipient, subject, code}: Mail): HTMLElement {
  return createElement(
    'button',
    {
      title: 'Copy',
      onclick: () => navigator.clipboard.writeText(code ?? subject),
    },
    createElement('span', {}, recipient),
    createElement('strong', {}, code ?? subject),
  );
}

async function fetchMailRows(apiBaseUrl: string): Promise<HTMLElement[]> {
  try {
    const response = await fetch(`${apiBaseUrl}/dev/mail`);
    const {items}: {items: Mail[]} = await response.json();
    return items.length > 0
      ? items.slice(0, MAIL_COUNT).map(createMailRow)
      : [createElement('p', {}, 'No mail has been sent.')];
  } catch {
    return [createElement('p', {}, `${apiBaseUrl} is unreachable.`)];
  }
}

export function createMailSection(apiBaseUrl: string): HTMLElement {
  const list = createElement('div');

  async function refreshList() {
    const rows = await fetchMailRows(apiBaseUrl);
    if (rows.map(row => row.textContent).join('') !== list.textContent) {
      list.replaceChildren(...rows);
    }
    setTimeout(refreshList, POLL_INTERVAL_MS);
  }

  void refreshList();
  return createElement(
    'section',
    {},
    createElement('h2', {}, 'Sign-in codes'),
    list,
  );
}
