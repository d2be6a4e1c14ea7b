import {expect, it} from 'vitest';
import {parseLabel} from '../../src/ai/label/parser/parseLabel.js';

function formatComposition(text: string) {
  return parseLabel(text)
    .composition?.map(({fibre, percent}) => `${fibre} ${percent}`)
    .join(', ');
}

it.each([
  ['TC 65/35', 'polyester 65, cotton 35'],
  ['T/C65/35', 'polyester 65, cotton 35'],
  ['65/35 T/C', 'polyester 65, cotton 35'],
  ['T/C (80:20)', 'polyester 80, cotton 20'],
  ['CVC 60/40', 'cotton 60, polyester 40'],
  ['CVC fleece 80/20 280gsm', 'cotton 80, polyester 20'],
  ['T/R/SP 62/33/5', 'polyester 62, viscose 33, spandex 5'],
  ['TR/SP 62/33/5', 'polyester 62, viscose 33, spandex 5'],
  ['N/SP 80/20', 'nylon 80, spandex 20'],
  ['65/35 poly cotton', 'polyester 65, cotton 35'],
  ['Cotton/Linen 55%/45%', 'cotton 55, linen 45'],
  ['CVC 40/60', 'cotton 60, polyester 40'],
  ['棉锦弹 68/29/3', 'cotton 68, nylon 29, spandex 3'],
  ['C/SP 95/5,180gsm', 'cotton 95, spandex 5'],
  ['涤棉65/35', 'polyester 65, cotton 35'],
])('pairs the fibres of %s with its ratio', (text, expected) => {
  expect(formatComposition(text)).toBe(expected);
});

it.each([
  ['100%C', 'cotton 100'],
  ['64% poly 34%rayon 2%elastane', 'polyester 64, viscose 34, spandex 2'],
  ['Cotton 97%, Lycra 3%', 'cotton 97, spandex 3'],
  ['Cotton: 60 %\nPolyester: 40 %', 'cotton 60, polyester 40'],
  ['95% organic combed cotton / 5% spandex', 'cotton 95, spandex 5'],
  ['70% Merino Wool + 30% Polyamide', 'wool 70, nylon 30'],
  ['96,5% CO 3,5% EA', 'cotton 96.5, spandex 3.5'],
  ['70% TENCEL™ Lyocell 30% flax', 'lyocell 70, linen 30'],
  ['100% Tencel™', 'lyocell 100'],
  ['95% bamboo viscose 5% spandex', 'viscose 95, spandex 5'],
  ['65T/35C', 'polyester 65, cotton 35'],
  ['T65 C35', 'polyester 65, cotton 35'],
  ['95%C5%SP', 'cotton 95, spandex 5'],
  ['100% cotton 40x40 133x72', 'cotton 100'],
  ['100% polyester linen look', 'polyester 100'],
  ['锦纶80%氨纶20%', 'nylon 80, spandex 20'],
  ['９２％聚酯纤维，８％氨纶', 'polyester 92, spandex 8'],
  ['粘胶纤维70% 桑蚕丝30%', 'viscose 70, silk 30'],
  ['100 percent cotton', 'cotton 100'],
  ['70% cotton 30% T400', 'cotton 70, elastomultiester 30'],
  ['95%涤 5%弹力丝', 'polyester 95, spandex 5'],
  ['95棉5氨', 'cotton 95, spandex 5'],
  ['棉 Cotton 60% 涤纶 Polyester 40%', 'cotton 60, polyester 40'],
  ['60% Cotton (棉) 40% Polyester (涤纶)', 'cotton 60, polyester 40'],
  ['尼龍85% 彈性纖維15%', 'nylon 85, spandex 15'],
])('reads the shares of %j', (text, expected) => {
  expect(formatComposition(text)).toBe(expected);
});

it.each([
  ['全涤', 'polyester 100'],
  ['品名：纯棉府绸', 'cotton 100'],
  ['百分百棉', 'cotton 100'],
  ['全棉磨毛斜纹', 'cotton 100'],
  ['Pure linen', 'linen 100'],
  ['全棉 缩水率：3%', 'cotton 100'],
])('reads %s as a single fibre', (text, expected) => {
  expect(formatComposition(text)).toBe(expected);
});

it.each([
  'Polyester twill 60% cotton 40% polyester',
  '涤棉 60%棉 40%涤',
  '涤棉 棉60% 涤40%',
  '棉60% 涤40% 棉布',
  'Name: 100% wool look\nContent: CVC 60/40',
])('ignores the fibre in the product name of %j', text => {
  expect(formatComposition(text)).toBe('cotton 60, polyester 40');
});

it('adds up two shares of one fibre', () => {
  expect(
    formatComposition('50% recycled polyester 45% polyester 5% spandex'),
  ).toBe('polyester 95, spandex 5');
});

it('takes the first of two compositions', () => {
  expect(formatComposition('Face: 100% nylon Back: 100% polyester')).toBe(
    'nylon 100',
  );
});

it.each([
  '95% cotton',
  '80% cotton 30% polyester',
  '65/35',
  'T/R/SP 65/35',
  'cotton twill',
  'Cotton 100 m',
  '100T',
  '全毛圈',
  '全棉手感',
  '品名：全棉府绸 成分：95棉',
  '100% brand new, a soft hand',
  '涤棉',
])('gives no composition for %s', text => {
  expect(parseLabel(text).composition).toBeNull();
});
