import chineseData from '@tesseract.js-data/chi_sim';
import englishData from '@tesseract.js-data/eng';
import Tesseract from 'tesseract.js';

export interface Engines {
  english: Tesseract.Worker;
  chinese: Tesseract.Worker;
}

export interface Reading {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export interface LineReading extends Reading {
  words: Reading[];
}

async function createEngine({
  code,
  gzip,
  langPath,
}: typeof englishData): Promise<Tesseract.Worker> {
  const engine = await Tesseract.createWorker(code, Tesseract.OEM.LSTM_ONLY, {
    langPath,
    gzip,
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_do_invert: '0',
    preserve_interword_spaces: '1',
    user_defined_dpi: '300',
  });
  return engine;
}

export async function createEngines(): Promise<Engines> {
  const [english, chinese] = await Promise.all([
    createEngine(englishData),
    createEngine(chineseData),
  ]);
  return {english, chinese};
}

export async function recognizeLine(
  engine: Tesseract.Worker,
  png: Buffer,
  mode: Tesseract.PSM,
): Promise<LineReading> {
  await engine.setParameters({tessedit_pageseg_mode: mode});
  const {data} = await engine.recognize(png, {}, {text: true, blocks: true});
  const words = (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words);
  return {
    text: data.text.replace(/\s+/g, ' ').trim(),
    confidence: data.confidence,
    words,
  };
}
