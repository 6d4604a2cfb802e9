import '@mathjax/src/js/util/asyncLoad/node.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { STATE } from '@mathjax/src/js/core/MathItem.js';
import { SerializedMmlVisitor } from '@mathjax/src/js/core/MmlTree/SerializedMmlVisitor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import { engineReady, setupEngine, toSpeech } from 'speech-rule-engine';

RegisterHTMLHandler(liteAdaptor());

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'textmacros'],
    formatError: (_jax: unknown, error: { message: string }) => {
      throw new Error(`invalid TeX: ${error.message}`);
    },
  }),
  OutputJax: new SVG({ fontCache: 'none', linebreaks: { inline: false } }),
});

/** Loads the speech rules. `convertTexToSpeech` requires it. */
export async function loadSpeechEngine(): Promise<void> {
  await setupEngine({ domain: 'clearspeak', locale: 'en' });
  await engineReady();
}

export function convertTexToSvg(tex: string): LiteElement {
  return mathDocument.convert(tex, { display: true }).children[0];
}

export function convertTexToSpeech(tex: string): string {
  // The speech rules read `^\circ` as "raised to the composed with power".
  const spokenTex = tex.replace(/\^(\\circ|\{\\circ\})/g, '°');
  const tree = mathDocument.convert(spokenTex, { end: STATE.CONVERT });
  return toSpeech(new SerializedMmlVisitor().visitTree(tree));
}
