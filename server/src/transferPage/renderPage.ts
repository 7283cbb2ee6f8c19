import { MAX_TRANSFER_BYTES } from '@siegelpost/contract';

import type { Language } from '../http/language';
import { type PageTexts, TEXTS_BY_LANGUAGE } from './texts';

// Only constant texts are interpolated here, never a value from the request.

function renderErrors(id: string, textByKind: Record<string, string>): string {
  const paragraphs = Object.entries(textByKind).map(
    ([kind, text]) =>
      `<p class="error" data-error="${kind}" hidden>${text}</p>`,
  );
  return `<div id="${id}" role="alert">${paragraphs.join('')}</div>`;
}

function renderFormView(texts: PageTexts): string {
  return `
    <section id="form-view">
      <h1 tabindex="-1">${texts.title}</h1>
      <p class="lead">${texts.introduction}</p>
      <noscript><p class="error">${texts.noScript}</p></noscript>
      <form id="form" class="card" novalidate>
        <div>
          <label for="safe-id">${texts.safeIdLabel}</label>
          <input id="safe-id" type="text" required autocapitalize="off"
            spellcheck="false" aria-describedby="safe-id-errors">
          ${renderErrors('safe-id-errors', texts.safeIdErrors)}
        </div>
        <div>
          <label for="file">${texts.fileLabel}</label>
          <div class="drop-zone">
            <img src="transfer/assets/certificate.svg" alt="" width="44" height="44">
            <div>
              <strong id="file-name" data-prompt="${texts.filePrompt}"></strong>
              <small>${texts.fileHint}</small>
            </div>
            <input id="file" type="file" required accept=".p12,.pfx"
              data-max-bytes="${MAX_TRANSFER_BYTES}" aria-describedby="file-errors">
          </div>
          ${renderErrors('file-errors', texts.fileErrors)}
        </div>
        <div>
          <button id="submit" class="primary">${texts.submit}</button>
          ${renderErrors('form-errors', texts.formErrors)}
        </div>
      </form>
      <p class="callout info">${texts.privacy}</p>
    </section>`;
}

function renderCodeView(texts: PageTexts): string {
  return `
    <section id="code-view" hidden>
      <h1 tabindex="-1">${texts.codeTitle}</h1>
      <div class="card">
        <div class="code">
          <canvas id="qr-code" role="img" aria-label="${texts.codeLabel}"></canvas>
          <p class="badge" role="timer">${texts.validFor} <span id="countdown"></span> min</p>
          <small id="code-safe-id"></small>
        </div>
        <ol>${texts.steps.map(step => `<li>${step}</li>`).join('')}</ol>
      </div>
      <p class="callout attention">${texts.codeWarning}</p>
      <button id="done" type="button">${texts.done}</button>
    </section>`;
}

function renderExpiredView(texts: PageTexts): string {
  return `
    <section id="expired-view" hidden>
      <h1 tabindex="-1">${texts.expiredTitle}</h1>
      <p class="lead">${texts.expiredText}</p>
      <button id="renew" class="primary" type="button">${texts.renew}</button>
    </section>`;
}

/** All URLs are relative, so that a proxy may serve the page under a prefix. */
export function renderPage(language: Language): string {
  const texts = TEXTS_BY_LANGUAGE[language];
  const { code, name } = texts.otherLanguage;
  return `<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${texts.title} · Siegelpost</title>
        <link rel="icon" href="transfer/assets/seal.svg">
        <link rel="stylesheet" href="transfer/assets/page.css">
        <script type="module" src="transfer/assets/page.js"></script>
      </head>
      <body>
        <header>
          <img src="transfer/assets/seal.svg" alt="" width="36" height="36">
          <strong>Siegelpost</strong>
          <a href="?language=${code}" lang="${code}">${name}</a>
        </header>
        <main>
          ${renderFormView(texts)}
          ${renderCodeView(texts)}
          ${renderExpiredView(texts)}
        </main>
        <footer><small>${texts.footnote}</small></footer>
      </body>
    </html>`;
}
