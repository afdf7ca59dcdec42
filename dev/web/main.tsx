import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { localPush } from '../app/localPush';
import { Desk } from './Desk';
import { createBrowserDevice } from './device';

const apiUrl = `${location.origin}/api`;
const element = (id: string) => document.getElementById(id) as HTMLElement;

createRoot(element('phone')).render(
  <App device={createBrowserDevice(apiUrl)} apiUrl={apiUrl} push={localPush} />,
);
createRoot(element('desk')).render(<Desk isShown={() => element('desk').checkVisibility()} />);
