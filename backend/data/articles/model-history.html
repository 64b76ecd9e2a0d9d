<p>
  Porsche meant the 928 to replace the 911, and designed it as the opposite of one. The engine was a water-cooled alloy
  V8, and it sat at the front. The gearbox went to the back for balance, joined to the engine by a torque tube. Shown at
  Geneva in 1977, the car was voted European Car of the Year for 1978, the first sports car to win.
</p>
<p>
  The 911 outlived it. But the 928 stayed in production for eighteen years, growing from 237 to 345 bhp on the same
  2,500 mm wheelbase. Years below are model years, which start in the previous summer.
</p>

<h2>928: 1978 to 1982</h2>
<p>
  The 4.5-litre original is the one without spoilers and, at 1,450 kg, is 170 kg lighter than the last of the line. It
  has one camshaft per bank, Bosch K-Jetronic mechanical injection, and a five-speed manual or three-speed automatic
  gearbox.
</p>
<p>
  There are really two versions. For 1980 the compression ratio rose from 8.5:1 to 10:1. Power stayed at 237 bhp, but
  arrived at lower revs, and torque grew from 258 to 280 lb ft.
</p>

<h2>928 S: 1980 to 1983</h2>
<p>
  Two more millimetres of bore made 4.7 litres, and power jumped by a quarter to 296 bhp. You can tell an S by its front
  and rear spoilers and forged wheels. About 140 were finished as the 50th Jubilee edition of 1982, in Meteor metallic
  with wine-red trim and a signature embroidered on the seats.
</p>

<h2>928 S2: 1984 to 1986</h2>
<p>
  S2 is the British name; on the Continent the same car was still an S. Electronic LH-Jetronic injection,
  twin-distributor ignition and 10.4:1 compression brought 306 bhp, and the automatic gained a fourth gear. ABS began as
  an option and was standard by the end. New front seats and better synchromesh came for 1985.
</p>
<p>
  During 1986 the old body received the four-piston brakes and the suspension of its successor. Owners call these cars
  the 1986.5.
</p>

<h2>Meanwhile, in North America</h2>
<p>
  Emissions rules gave America different cars under the same badges, which matters if you are looking at an import. The
  928 S 4.7 (US) of 1983 and 1984 made only 234 hp, though it had the four-speed automatic a year before Europe. For
  1985 America was first again, with four camshafts and 32 valves in the 288 hp 928 S 5.0, unofficially the S3.
</p>

<h2>928 S4: 1987 to 1991</h2>
<p>
  The S4 brought the 5.0-litre, 32-valve engine to every market, with 316 bhp. A rounder nose, larger rear lamps and a
  separate rear wing mark it out, and the drag coefficient is 0.34. A digital trip and warning display arrived for 1989.
  For 1990 the electronically controlled PSD differential became standard, and the S4 became automatic only.
</p>

<h2>Club Sport and SE: 1988 to 1989</h2>
<p>
  The Club Sport was a manual S4 with about 120 kg taken out, the electric seats included. It had a 40 per cent
  limited-slip differential and its own pistons, camshafts and engine maps. Just 19 production cars were made.
</p>
<p>
  Britain had the S4 SE instead, for 1988 only, with equipment between that of the Club Sport and the ordinary car.
  There were 42, most of them registered on an F plate. An original engine has SP stamped beside its number.
</p>

<h2>928 GT: 1989 to 1991</h2>
<p>
  The Club Sport’s engine work found a wider audience in the GT: 325 bhp, a shorter final drive, a manual gearbox only,
  and no rubbing strips along the sides. To the factory it was an S4 with option M639, which is why the chassis number
  cannot tell the two apart.
</p>

<h2>928 GTS: 1992 to 1995</h2>
<p>
  Every 928 so far had shared a stroke of 78.9 mm. The GTS lengthened it to 85.9 mm, for 5.4 litres, 345 bhp and 369 lb
  ft. Look for wider rear wings, a red band between the rear lamps, new mirrors, and 17-inch wheels over larger front
  brakes.
</p>
<p>
  Development went on to the end. Revised piston rings and R134a refrigerant came for 1993. Cup II wheels and a pollen
  filter followed for 1994, with stronger connecting rods from the middle of that year.
</p>

<h2>The range in figures</h2>
<p>
  These are the published figures for European manual cars; acceleration for the first 928 is that of 1978 and 1979.
  Production counts vary between sources and overlap between models, so they should not be added up.
</p>
<table>
  <thead>
    <tr>
      <th>Model</th>
      <th>Power</th>
      <th>0–62 mph</th>
      <th>Top speed</th>
      <th>Weight</th>
      <th>Built</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>928</td>
      <td>237 bhp</td>
      <td>6.8 s</td>
      <td>143 mph</td>
      <td>1,450 kg</td>
      <td>17,669</td>
    </tr>
    <tr>
      <td>928 S</td>
      <td>296 bhp</td>
      <td>6.6 s</td>
      <td>155 mph</td>
      <td>1,500 kg</td>
      <td>8,315</td>
    </tr>
    <tr>
      <td>S2</td>
      <td>306 bhp</td>
      <td>6.2 s</td>
      <td>158 mph</td>
      <td>1,530 kg</td>
      <td>No separate count</td>
    </tr>
    <tr>
      <td>S4</td>
      <td>316 bhp</td>
      <td>5.9 s</td>
      <td>168 mph</td>
      <td>1,580 kg</td>
      <td>15,682</td>
    </tr>
    <tr>
      <td>GT</td>
      <td>325 bhp</td>
      <td>5.9 s</td>
      <td>171 mph</td>
      <td>1,580 kg</td>
      <td>2,078</td>
    </tr>
    <tr>
      <td>GTS</td>
      <td>345 bhp</td>
      <td>5.7 s</td>
      <td>171 mph</td>
      <td>1,620 kg</td>
      <td>2,904</td>
    </tr>
  </tbody>
</table>

<h2>Sources</h2>
<p>This history was compiled by an AI model from excerpts of the pages below. The club has not checked it.</p>
<ul>
  <li>
    The whole range: <a href="https://en.wikipedia.org/wiki/Porsche_928">Wikipedia</a>,
    <a href="https://www.stuttcars.com/porsche-model-research/porsche-928-research/">Stuttcars</a>,
    <a href="https://heise.de/autos/artikel/40-Jahre-Porsche-928-3660398.html?seite=2">heise Autos</a>
  </li>
  <li>
    The launch: <a href="https://www.caroftheyear.org/winners/1978/index.php">Car of the Year</a>,
    <a href="https://autocar.co.uk/node/120087">Autocar</a>,
    <a href="https://www.motor1.com/news/84531/porsche-928s/">Motor1</a>,
    <a href="https://www.pressreader.com/uk/911-porsche-world/20170907/281547996033068">911 &amp; Porsche World</a>
  </li>
  <li>
    928 S:
    <a href="https://www.motorsportmagazine.com/archive/article/june-1980/92/porsche-928s">Motor Sport, June 1980</a>,
    <a href="https://supercarnostalgia.com/blog/porsche-928-s">Supercar Nostalgia</a>
  </li>
  <li>North America: <a href="https://auto.howstuffworks.com/porsche-928-history7.htm">HowStuffWorks</a></li>
  <li>
    S4, Club Sport and SE: <a href="https://www.porsche-club-928.de/928-s4">Porsche Club 928</a>,
    <a href="https://archiv.automobilrevue.ch/2023/02/11/porsche-928-clubsport-einer-von-ganz-wenigen/index.html"
      >Automobil Revue</a
    >, <a href="https://www.pressreader.com/uk/911-porsche-world/20171102/281930248256623">911 &amp; Porsche World</a>
  </li>
  <li>
    GT and GTS:
    <a href="https://porsche.com/swiss/de/accessoriesandservices/classic/models/928/928-gt-gts">Porsche Classic</a>,
    <a href="https://www.autozeitung.de/porsche-924-carrera-gt-porsche-928-gts-138991.html">Auto Zeitung</a>
  </li>
</ul>
