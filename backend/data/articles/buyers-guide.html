<p>
  A 928 can look and drive well while it is close to a ruined engine. The three faults that matter most are out of
  sight, and all three can be ruled out before you pay. If you remember nothing else, ask for
  <strong>a dated invoice for the timing belt</strong>, <strong>another for the fuel hoses</strong> and, on an
  automatic, <strong>a crankshaft end float measurement</strong>.
</p>

<h2>Which model?</h2>
<p>Years here are model years, which start in the previous summer. Power is for European cars.</p>
<table>
  <thead>
    <tr>
      <th>Model</th>
      <th>Years</th>
      <th>V8</th>
      <th>Power</th>
      <th>Gearbox</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>928</td>
      <td>1978–82</td>
      <td>4.5, 16 valves</td>
      <td>237 bhp</td>
      <td>Manual or 3-speed auto</td>
    </tr>
    <tr>
      <td>928 S</td>
      <td>1980–83</td>
      <td>4.7, 16 valves</td>
      <td>296 bhp</td>
      <td>Manual or 3-speed auto</td>
    </tr>
    <tr>
      <td>S2</td>
      <td>1984–86</td>
      <td>4.7, 16 valves</td>
      <td>306 bhp</td>
      <td>Manual or 4-speed auto</td>
    </tr>
    <tr>
      <td>S4</td>
      <td>1987–91</td>
      <td>5.0, 32 valves</td>
      <td>316 bhp</td>
      <td>4-speed auto; manual to 1989</td>
    </tr>
    <tr>
      <td>S4 SE</td>
      <td>1988</td>
      <td>5.0, 32 valves</td>
      <td>316 bhp</td>
      <td>Manual</td>
    </tr>
    <tr>
      <td>GT</td>
      <td>1989–91</td>
      <td>5.0, 32 valves</td>
      <td>325 bhp</td>
      <td>Manual</td>
    </tr>
    <tr>
      <td>GTS</td>
      <td>1992–95</td>
      <td>5.4, 32 valves</td>
      <td>345 bhp</td>
      <td>Manual or 4-speed auto</td>
    </tr>
  </tbody>
</table>
<ul>
  <li>
    <strong>For the original shape,</strong> the 4.5-litre car. It has no spoilers and, like the S, mechanical fuel
    injection.
  </li>
  <li>
    <strong>For free road tax,</strong> a car built before 1986, which means a 928, S or S2. Those built in 1986 are due
    to follow in April 2027. During that model year the S2 also gained the S4’s four-piston brakes and suspension: look
    at the calipers to be sure.
  </li>
  <li>
    <strong>For the widest choice of later cars,</strong> the S4. Porsche built 15,682, against 2,078 of the GT and
    2,904 of the GTS.
  </li>
  <li>
    <strong>For a manual,</strong> be ready to wait, since about four cars in five are automatics. The synchromesh
    improved for 1985, and every GT and SE has three pedals.
  </li>
</ul>

<h2>Three faults that can finish a car</h2>
<h3>1. An old timing belt</h3>
<p>
  One belt turns the camshafts, the water pump and the oil pump. If it breaks on a 32-valve engine, valves bend. Owners
  disagree about which 16-valve engines escape, so assume that a UK S or S2 will not.
</p>
<p>
  The factory interval is 60,000 miles and the usual age limit is four years, so on a little-used car it is the date
  that counts. A proper job includes the water pump and a tensioner overhaul, with the tension reset after 1,500 to
  2,000 miles. One UK guide is quoted at £1,000 to £1,500 for belt and pump, but the figure is undated, so get a price.
  If there is no invoice, treat the job as due now.
</p>
<h3>2. Thrust bearing failure on automatics</h3>
<p>
  The drive shaft can creep in its front clamp. That bows the flex plate, which then presses the crankshaft against its
  thrust bearing all the time. Once the bearing has gone and the crankshaft has cut into the block, the engine is
  normally scrap. Cars from 1985 are most at risk, but have any automatic checked.
</p>
<p>
  Inspecting the flex plate takes about half an hour on a lift, and a released clamp commonly springs back 2 to 4 mm.
  Releasing it says nothing about wear already done, so have the end float measured too.
</p>
<table>
  <thead>
    <tr>
      <th>End float</th>
      <th>Meaning</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>About 0.2 mm or less</td>
      <td>Typical of a healthy engine</td>
    </tr>
    <tr>
      <td>0.40 mm</td>
      <td>The wear limit</td>
    </tr>
    <tr>
      <td>No movement at all</td>
      <td>Also a bad sign</td>
    </tr>
  </tbody>
</table>
<p>Stalling or slow cranking when hot are late symptoms. End every test drive by switching off and restarting.</p>
<h3>3. Perished fuel hoses</h3>
<p>
  Old rubber hoses in the engine bay start fires. Ask when they were renewed, and which ones: the 1987 S4, for one, has
  a return hose hidden behind the engine. If you smell petrol, do not drive the car.
</p>

<h2>Other large bills</h2>
<ul>
  <li>
    <strong>Torque tube.</strong> Noise and vibration from the tunnel suggest worn shaft bearings. To reach them, the
    exhaust, rear suspension and gearbox all come out.
  </li>
  <li>
    <strong>Corrosion.</strong> The shell is galvanised steel, while the doors, bonnet and front wings are aluminium.
    Trouble starts where the two metals meet. Panels and bumper covers are scarce and costly.
  </li>
  <li>
    <strong>Fuel injection.</strong> From the S2 on, the LH control unit can fail with age. Regular clicking from a
    stopped engine with the ignition on points to it. Specialists rebuild them.
  </li>
  <li>
    <strong>Steering and suspension.</strong> Racks and their pipes are expensive to put right. The front lower ball
    joints were redesigned for safety in September 1983, so ask whether an earlier car has the later type.
  </li>
  <li>
    <strong>The PSD differential.</strong> Cars from 1990 have an electronically controlled differential with its own
    hydraulics. Its green lamp means that it is working, and is not a fault.
  </li>
  <li>
    <strong>GTS oil use.</strong> Porsche changed the piston rings for 1993 to reduce it, and at least one owner has had
    an engine rebuilt over it. Ask how much the car uses.
  </li>
</ul>

<h2>At the viewing</h2>
<ol>
  <li>
    <strong>Walk round.</strong> Look at the edges of the rear quarter windows, tailgate and windscreen, then the sills,
    arches and the edges of the aluminium panels.
  </li>
  <li><strong>Feel the passenger footwell.</strong> It should be dry. Fuses, relays and control units live there.</li>
  <li>
    <strong>Turn the ignition on without starting.</strong> Every warning lamp should light. A dark one may have been
    disconnected.
  </li>
  <li>
    <strong>Open the bonnet.</strong> You want supple hoses, no smell of fuel and no leaking coolant or steering fluid.
  </li>
  <li>
    <strong>Let it idle.</strong> Shaking suggests collapsed engine mounts. Cars from 1985 have a belt tension warning,
    which should stay off.
  </li>
  <li>
    <strong>Try every switch.</strong> Warm air on a cold setting usually means a failed heater valve or a vacuum leak.
    Check that the air moves between vents.
  </li>
  <li>
    <strong>Drive until it is fully hot.</strong> Listen to the tunnel, watch for ABS and PSD faults, then do the hot
    restart.
  </li>
  <li>
    <strong>Put it on a lift.</strong> Have someone who knows the 928 check the subframe mounts and, on an automatic,
    the flex plate and end float.
  </li>
</ol>

<h2>Paperwork</h2>
<p>
  Read the invoices, not the stamps. A full service book can hide dampers, brake hoses and engine mounts that have never
  been touched. One German specialist has told buyers to expect €5,000 to €10,000 of catching up, so keep some of your
  budget back.
</p>
<p>
  The chassis number on the car must match the V5C. From 1981 it has 17 characters, and the tenth gives the model year:
  H is 1987, for example. It cannot tell you the gearbox, the colour or whether the engine is original, and it does not
  prove that a car is one of the rarer models.
</p>
<ul>
  <li><strong>A GT</strong> has option code M639 on its option label.</li>
  <li><strong>An SE</strong> with its original engine has SP stamped beside the engine number. Only 42 were built.</li>
</ul>

<h2>Avoiding scams</h2>
<p>A listing, in this app or anywhere else, is only the seller’s word.</p>
<ul>
  <li>See the car before you send any money, including a deposit or a delivery fee.</li>
  <li>View a private sale at the address on the V5C, and check that you are dealing with the person named on it.</li>
  <li>
    Buy your own history check for finance, theft and write-offs. Compare the mileage with the MOT history and the
    invoices.
  </li>
  <li>Search for the photographs online, in case they come from someone else’s advert.</li>
  <li>Do not use an escrow or shipping service that the seller chooses, or a payment link that they send.</li>
  <li>Confirm bank details face to face, and get a signed receipt that shows the chassis number.</li>
  <li>If you are being hurried, or there is always a reason why the car cannot be seen, walk away.</li>
</ul>

<h2>Sources</h2>
<p>
  This guide was compiled by an AI model from excerpts of the pages below, some seen only as quoted by others. The club
  has not checked it, and it is no substitute for an inspection.
</p>
<ul>
  <li>
    Models: <a href="https://en.wikipedia.org/wiki/Porsche_928">Wikipedia</a>,
    <a href="https://www.stuttcars.com/porsche-model-research/porsche-928-research/">Stuttcars</a>,
    <a href="https://www.pressreader.com/uk/911-porsche-world/20171102/281930248256623">911 &amp; Porsche World</a>
  </li>
  <li>
    Buying and costs: <a href="https://classicsworld.co.uk/guides/porsche-928-buyers-guide/">Classics World</a>,
    <a href="https://rennlist.com/how-tos/a/porsche-928-buyers-guide-376725">Rennlist</a>,
    <a href="https://auto-motor-und-sport.de/restaurierung/service-station-57-porsche-928-s-grosses-kaliber"
      >Auto Motor und Sport</a
    >
  </li>
  <li>
    Timing belt: <a href="https://docslib.org/doc/3180098">a technical paper on DocsLib</a>,
    <a href="http://www.landsharkoz.com/tech/bb/bbtb.htm">Landshark Oz</a>,
    <a href="https://kcrpca.org/3478-2/">Porsche Club of America</a>,
    <a href="http://jenniskens.livedsl.nl/Technical/Tips/0/MyTip091.htm">Jenniskens’ 928 tips</a>
  </li>
  <li>
    Thrust bearing: <a href="http://jenniskens.livedsl.nl/Technical/Tips/5/MyTip554.htm">Jenniskens’ 928 tips</a>,
    Rennlist on
    <a href="https://rennlist.com/forums/928-forum/1146423-tbf-check-the-end-float-of-the-crank.html">end float</a> and
    <a href="https://rennlist.com/forums/928-forum/550690-crank-end-play-check-zero-play-2.html">zero readings</a>
  </li>
  <li>
    Fuel hoses: <a href="https://landsharkoz.com/tt/ttpf.htm">Landshark Oz</a>,
    <a href="https://porscheforum.com.au/topic/9434-fire-dont-let-this-happen-to-you/page/2/"
      >Porsche Forum Australia</a
    >
  </li>
  <li>
    Drivetrain: Rennlist on the
    <a
      href="https://rennlist.com/forums/928-forum/465964-clutch-woes-vibration-and-noise-caused-by-torque-tube-bearings.html"
      >torque tube</a
    >
    and a <a href="https://rennlist.com/forums/928-forum/1415901-gts-engine-rebuild-3.html">GTS rebuild</a>, Jenniskens’
    928 tips on the <a href="http://jenniskens.livedsl.nl/Technical/Tips/6/MyTip649.htm">PSD</a>
  </li>
  <li>
    Body:
    <a href="http://classiccarsforsale.squarespace.com/reviews/classic-porsche-reviews-928">Classic Cars For Sale</a>,
    <a
      href="https://autoscout24.at/informieren/testberichte/porsche/928/verschmaehte-v8-ikone-fahrbericht-porsche-928-gts"
      >AutoScout24</a
    >
  </li>
  <li>
    Electrics and heating: <a href="http://www.jdsporsche.com/fault%20find.html">JDS Porsche</a>,
    <a href="http://www.kondratyev.com/porsche/ppi/charging_sys.htm">kondratyev.com</a>,
    <a href="https://members.rennlist.com/pirtle/svc_heatv.html">Rennlist</a>
  </li>
  <li>
    Chassis numbers: <a href="https://landsharkoz.com/tt/ttvin.htm">Landshark Oz</a>,
    <a
      href="https://www.yumpu.com/en/document/view/24080484/tobaccoroads-carolinas-region-porsche-club-of-america-pca/19"
      >Porsche Club of America</a
    >
  </li>
</ul>
