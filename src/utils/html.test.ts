import {html} from './html';

describe('html', () => {
  it('escapes text', () => {
    expect(html`<p>${`<b>"O'Neil" & 林</b>`}</p>`.markup).toBe(
      '<p>&lt;b&gt;&quot;O&#39;Neil&quot; &amp; 林&lt;/b&gt;</p>',
    );
  });

  it('escapes nested templates once', () => {
    const items = ['a&b', 'c'].map(text => html`<i>${text}</i>`);

    expect(html`<p>${items}</p>`.markup).toBe('<p><i>a&amp;b</i><i>c</i></p>');
  });

  it('omits absent values, and keeps zero', () => {
    expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
  });
});
