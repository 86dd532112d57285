const MIN_FRAME_VIEWPORT_WIDTH = 800;

export const isInsideFrame = window.frameElement?.id === 'phone-frame';

export function shouldRenderFrame(): boolean {
  return !window.isBrowserTest && !isInsideFrame && window.innerWidth >= MIN_FRAME_VIEWPORT_WIDTH;
}

/** Loads this page again in an iframe, which gives the app and its modals a phone-sized window. */
export function renderFrame(rootElement: HTMLElement): void {
  rootElement.innerHTML = `
    <div class="frame-layout">
      <iframe id="phone-frame" title="Phone" src="/"></iframe>
      <div id="panel-slot"></div>
    </div>`;
}

/** Called inside the frame. Replaces the panel of an earlier load of the iframe. */
export function createPanelContainer(): HTMLElement {
  const container = window.parent.document.createElement('div');
  window.parent.document.getElementById('panel-slot')!.replaceChildren(container);
  return container;
}
