import type { FakeArticle, FakeCategory } from './content'

const CATEGORY_IDS = { news: 2, buying: 3, technical: 4, engine: 5, history: 6, committee: 7 }

export const SAMPLE_CATEGORIES: FakeCategory[] = [
  { id: CATEGORY_IDS.news, title: 'News & events' },
  { id: CATEGORY_IDS.buying, title: 'Buyer’s Guide' },
  { id: CATEGORY_IDS.technical, title: 'Technical' },
  { id: CATEGORY_IDS.engine, title: 'Engine', parentId: CATEGORY_IDS.technical },
  { id: CATEGORY_IDS.history, title: 'History' },
  { id: CATEGORY_IDS.committee, title: 'Committee', restriction: 'membersOnly' },
]

const SAMPLE_NOTICE = '<p><em>This is a sample article from the fake club site.</em></p>'

const PUBLIC_ARTICLES: FakeArticle[] = [
  {
    id: 101,
    title: 'S4, GT & GTS side by side',
    categoryId: CATEGORY_IDS.buying,
    summary: 'The three main 32-valve models in one table.',
    imagePath: 'images/body-gts/1B2F5E.jpg',
    publishedAt: '2026-12-12T10:00:00Z',
    bodyHtml: `<p>The later cars look alike from across a car park. Their figures tell them apart.</p>
      <table style="width: 900px" border="1">
        <thead><tr><th>Model</th><th>Years</th><th>Capacity</th><th>Power</th><th>Torque</th><th>Weight</th>
          <th>Front tyres</th><th>Rear tyres</th></tr></thead>
        <tbody>
          <tr><td>S4</td><td>1987&ndash;91</td><td>4,957 cc</td><td>316 bhp</td><td>317 lb ft</td><td>1,580 kg</td>
            <td>225/50 VR16</td><td>245/45 VR16</td></tr>
          <tr><td>GT</td><td>1989&ndash;91</td><td>4,957 cc</td><td>325 bhp</td><td>317 lb ft</td><td>1,580 kg</td>
            <td>225/50 ZR16</td><td>245/45 ZR16</td></tr>
          <tr><td>GTS</td><td>1992&ndash;95</td><td>5,397 cc</td><td>345 bhp</td><td>369 lb ft</td><td>1,620 kg</td>
            <td>225/45 ZR17</td><td>255/40 ZR17</td></tr>
        </tbody>
      </table>`,
  },
  {
    id: 102,
    title: 'Planning a timing belt change',
    categoryId: CATEGORY_IDS.engine,
    imagePath: 'images/body-s4/C8171E.jpg',
    publishedAt: '2026-11-20T18:30:00Z',
    bodyHtml: `<p>A broken belt bends valves on the S4, GT and GTS, so the job is worth planning.</p>
      <h2>Before you book</h2>
      <ol><li>Find the <strong>date</strong> of the last change.</li>
        <li>Ask for a quote that includes:<ul><li>the water pump</li><li>a tensioner overhaul</li></ul></li>
        <li>Book the retension at the same time.</li></ol>
      <blockquote><p>If there is no invoice, the belt is due.</p></blockquote>
      <p>{loadposition sponsors}</p>
      <p>There is more in the <a href="pages/technical">technical section</a>.</p>`,
  },
  {
    id: 103,
    title: 'Spot the spoiler',
    categoryId: CATEGORY_IDS.history,
    imagePath: 'images/body-s/B9BDC1.jpg',
    publishedAt: '2026-10-03T08:00:00Z',
    bodyHtml: `<p>The quickest way to date a 928 is to look at its tail.</p>
      <figure><img src="images/body-928/E5520F.jpg" alt="An orange 928" width="1200" height="675">
        <figcaption>The 4.5-litre car has no spoilers.</figcaption></figure>
      <figure><img src="/images/body-s/1F4D36.jpg" alt="A green 928 S">
        <figcaption>The 928 S has one at each end.</figcaption></figure>
      <p>{gallery}spoilers{/gallery}</p>`,
  },
  {
    id: 104,
    title: 'What to take to a viewing',
    categoryId: CATEGORY_IDS.buying,
    publishedAt: '2026-08-15T12:00:00Z',
    bodyHtml: `<p>Three things fit in a coat pocket and make a viewing more useful.</p>
      <ul><li>A torch, for the engine bay</li><li>A small mirror, for the sills</li>
        <li>A tissue, to test the passenger footwell for damp</li></ul>
      <p>Read the car&rsquo;s <a href="https://www.gov.uk/check-mot-history">MOT history</a> before you set off.</p>`,
  },
  {
    id: 105,
    title: 'The S4 SE, Britain’s own Club Sport',
    categoryId: CATEGORY_IDS.history,
    imagePath: 'images/body-s4/F2F0E8.jpg',
    publishedAt: '2026-06-30T23:30:00Z',
    bodyHtml: '<p>Only 42 were built, all manual and all for the 1988 model year. Most wear an F plate.</p>',
  },
  {
    id: 106,
    title: 'Electrical faults start at the earths',
    categoryId: CATEGORY_IDS.technical,
    publishedAt: '2026-04-11T09:00:00Z',
    bodyHtml: `<p>Clean the battery terminals, earth points and fuse contacts before you buy any parts.</p>
      <h2>On an S2</h2><p>Check the small belt that links the two distributors as well.</p>
      <script>document.title = 'Removed by the sanitizer'</script>`,
  },
  {
    id: 107,
    title: 'Fuel hoses on the early 928',
    categoryId: CATEGORY_IDS.engine,
    imagePath: 'images/body-928/5C9A3C.jpg',
    publishedAt: '2026-02-07T09:00:00Z',
    bodyHtml: '<p>Original hoses on these cars are now more than forty years old. If you smell petrol, stop.</p>',
  },
  {
    id: 108,
    title: 'Write for the club',
    categoryId: CATEGORY_IDS.news,
    publishedAt: '2025-11-01T09:00:00Z',
    bodyHtml: '<p>Finished a job that others could learn from? <a href="mailto:editor@club.example">Tell us</a>.</p>',
  },
]

const RESTRICTED_ARTICLES: Omit<FakeArticle, 'bodyHtml'>[] = [
  { id: 201, title: 'Unpublished draft', restriction: 'unpublished' },
  { id: 202, title: 'Scheduled article', restriction: 'future' },
  { id: 203, title: 'Expired offer', restriction: 'expired' },
  { id: 204, title: 'Members-only minutes', restriction: 'membersOnly', categoryId: CATEGORY_IDS.committee },
  { id: 205, title: 'Password-protected accounts', restriction: 'passwordProtected' },
]

export const SAMPLE_ARTICLES: FakeArticle[] = [
  ...PUBLIC_ARTICLES.map((article) => ({ ...article, bodyHtml: article.bodyHtml + SAMPLE_NOTICE })),
  ...RESTRICTED_ARTICLES.map((article) => ({ ...article, bodyHtml: SAMPLE_NOTICE })),
]
