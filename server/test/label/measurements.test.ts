import {describe, expect, it} from 'vitest';
import {parseLabel} from '../../src/ai/label/parser/parseLabel.js';

describe('width', () => {
  it.each([
    ['57/58"', 147.3],
    ['57"/58"', 147.3],
    ['58-60”', 152.4],
    ["44/45''", 114.3],
    ['60″', 152.4],
    ['58 inches', 147.3],
    ['54 in wide', 137.2],
    ['72" open width', 182.9],
    ['150CM', 150],
    ['145cm-150cm', 150],
    ['Width: 150±2 cm', 150],
    ['Width (cm): 60', 60],
    ['Width (inch) 110', 279.4],
    ['Width: 58/60', 152.4],
    ['Width 160', 160],
    ['Width: 1,5 m', 150],
    ['Width: 1500mm', 150],
    ['W: 58"', 147.3],
    ['58" (148 cm)', 148],
    ['150cm width 200 gsm', 150],
    ['Width\n150cm', 150],
    ['门幅:1.8米', 180],
    ['幅 宽：１６５厘米', 165],
    ['门幅1米5', 150],
    ['门幅：约150', 150],
    ['58 1/2"', 148.6],
    ['185*280g', 185],
    ['200g/m2,150cm', 150],
    ['150cm rolled on tube', 150],
    ['72" open width, 36" tubular', 182.9],
    ['150cm x 100m', 150],
    ['220g*180cm', 180],
    ['Length: 120cm Width: 90cm', 90],
  ])('reads %j as %d cm', (text, expected) => {
    expect(parseLabel(text).widthCm).toBe(expected);
  });

  it.each([
    ['36" tubular', 182.9],
    ['圆筒 90cm', 180],
    ['36 inch tube', 182.9],
    ['36" tubular (72" open)', 182.9],
    ['Width: 36"x2', 182.9],
  ])('doubles the tubular width %s', (text, expected) => {
    expect(parseLabel(text).widthCm).toBe(expected);
  });

  it.each([
    '120 m',
    'Length: 150 cm',
    'Repeat 64cm',
    '3.2m/kg',
    '一公斤3.2米',
    'Width: 16m',
    '40x60cm',
    'Width: 9000cm',
    '50 in stock',
  ])('gives no width for %s', text => {
    expect(parseLabel(text).widthCm).toBeNull();
  });
});

describe('weight', () => {
  it.each([
    ['172 G/SQM', 172],
    ['135GM/M2', 135],
    ['280g/㎡', 280],
    ['5 oz/yd²', 169.5],
    ['19姆米', 82.5],
    ['200 g/m^2', 200],
    ['180 g.s.m.', 180],
    ['150 grams per square metre', 150],
    ['180-190gsm', 190],
    ['200±5gsm', 200],
    ['GSM: 180', 180],
    ['GSM 180', 180],
    ['Width 150 GSM 180', 180],
    ['Weight (g/m2): 210', 210],
    ['Weight: 210', 210],
    ['12oz', 406.9],
    ['10 1/2 oz', 356],
    ['10½ oz', 356],
    ['Weight 200g±5g', 200],
    ['Weight approx. 200', 200],
    ['200 gr/mq', 200],
    ['门幅1.8米克重220g', 220],
    ['Weight: 6.5 oz/sq yd', 220.4],
    ['16 momme', 69.4],
    ['100% silk 19mm', 82.5],
    ['克重:220g', 220],
    ['克重：300克/平方米', 300],
    ['260克', 260],
    ['220g/180cm', 220],
    ['180cm*220g', 220],
    ['Net weight: 25 kg Weight: 140gsm', 140],
    ['300g/y 210gsm 60"', 210],
  ])('reads %s as %d gsm', (text, expected) => {
    expect(parseLabel(text).gsm).toBe(expected);
  });

  it.each([
    ['180G/Y 56"', 138.4],
    ['Weight: 300 g/m Width: 150cm', 200],
    ['330 GLM 150cm', 220],
    ['200g±5g/y 60"', 143.5],
    ['8 oz/yd 60"', 162.7],
    ['米重：300克 门幅：150cm', 200],
  ])('divides the linear weight in %s by the width', (text, expected) => {
    expect(parseLabel(text).gsm).toBe(expected);
  });

  it.each([
    '180G/Y',
    'Weight: 180 g/yd',
    'Weight: 25.4 kg',
    'Weight: 200 g/pc',
    '净重：500g',
    'Art No: 150G',
    '9000gsm',
    '19mm',
  ])('gives no weight for %s', text => {
    expect(parseLabel(text).gsm).toBeNull();
  });
});
