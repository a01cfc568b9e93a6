import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { ControlPanel } from './preview/ControlPanel';
import { createPreview } from './preview/createPreview';
import { PhoneFrame } from './preview/PhoneFrame';
import { applyFontScale } from './preview/textScaling';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const fontScale = Number(query.get('fontScale') ?? 1);
  applyFontScale(fontScale);
  window.preview = await createPreview(query, fontScale);

  // Without these parameters, a reload keeps the data and the clock.
  query.delete('scenario');
  query.delete('now');
  history.replaceState(
    null,
    '',
    query.size > 0 ? `?${query}` : location.pathname,
  );

  createRoot(document.getElementById('root')!).render(
    <PhoneFrame
      hasInsets={query.has('insets')}
      panel={<ControlPanel preview={window.preview} />}
    >
      <App services={window.preview.services} />
    </PhoneFrame>,
  );
}

startPreview();
