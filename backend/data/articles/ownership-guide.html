<p>
  If your 928 covers 3,000 miles a year, its timing belt will be twenty years old before it reaches the factory mileage.
  Service it by the calendar. The calendar works in your favour too: each April another year’s cars stop paying road
  tax, and in April 2027 the first S4s are due to join them.
</p>

<h2>What to service, and when</h2>
<p>
  Where there are two limits, go by whichever comes first. These intervals come from owners and specialists, so follow
  your car’s own service book if it is stricter.
</p>
<table>
  <thead>
    <tr>
      <th>Job</th>
      <th>Interval</th>
      <th>Note</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Engine oil and filter</td>
      <td>1 year or 12,000 miles</td>
      <td>The mileage is for 1990s cars</td>
    </tr>
    <tr>
      <td>Flex plate check</td>
      <td>1 year</td>
      <td>Automatics only</td>
    </tr>
    <tr>
      <td>Power steering check</td>
      <td>Every service</td>
      <td>Belt, fluid level and leaks</td>
    </tr>
    <tr>
      <td>Brake fluid</td>
      <td>2 years</td>
      <td>DOT 4</td>
    </tr>
    <tr>
      <td>Timing belt</td>
      <td>4 years or 60,000 miles</td>
      <td>With water pump and tensioner</td>
    </tr>
    <tr>
      <td>Retension a new belt</td>
      <td>After 1,500–2,000 miles</td>
      <td>Set with a gauge</td>
    </tr>
    <tr>
      <td>Manual gearbox oil</td>
      <td>48,000 miles</td>
      <td>The figure for 1990s cars</td>
    </tr>
    <tr>
      <td>Fuel return hose, 1987 S4</td>
      <td>5–10 years</td>
      <td>One workshop’s practice</td>
    </tr>
    <tr>
      <td>Power steering hoses</td>
      <td>About 15 years</td>
      <td>One workshop’s practice</td>
    </tr>
  </tbody>
</table>
<h3>A belt change is two visits</h3>
<p>
  The original tensioner does not adjust itself, so book the retension when you collect the car. A badly tensioned belt
  wears the camshaft and oil pump sprockets. Cars from 1985 have a tension warning; earlier ones rely on you. Cautious
  owners change the belt at 30,000 to 45,000 miles.
</p>
<h3>On an automatic, write down the end float</h3>
<p>
  The yearly check takes about half an hour on a lift, and catches a creeping drive shaft before it destroys the
  crankshaft’s thrust bearing. Ask for the end float to be measured and put on the invoice, so that you can see whether
  it is changing. About 0.2 mm or less is healthy, 0.40 mm is the wear limit, and no movement at all needs
  investigating. Some owners fit an aftermarket clamp. After any gearbox or torque tube work, the front clamp must be
  tightened last.
</p>
<h3>Two causes of fire</h3>
<p>
  The first is old rubber fuel hose in the engine bay. The general advice for classics is that E10 petrol can harm older
  hoses and seals; super unleaded remains E5.
</p>
<p>
  The second affects cars with a catalyst and two ignition circuits. If one circuit fails, unburnt fuel can set the
  catalyst alight. Porsche added monitoring for 1989.
</p>
<blockquote><p>If the engine suddenly turns rough and weak, stop. Do not nurse it home.</p></blockquote>

<h2>Where to start with a fault</h2>
<table>
  <thead>
    <tr>
      <th>Symptom</th>
      <th>Look first at</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Odd electrical behaviour</td>
      <td>Battery terminals, earth points and fuse contacts; damp in the passenger footwell</td>
    </tr>
    <tr>
      <td>Will not start (1987 on)</td>
      <td>Fuel pump, LH and EZK relays; flywheel speed sensor</td>
    </tr>
    <tr>
      <td>Clicking with ignition on, engine stopped</td>
      <td>The LH fuel injection unit</td>
    </tr>
    <tr>
      <td>Ignition trouble on an S2</td>
      <td>The small belt between the two distributors</td>
    </tr>
    <tr>
      <td>Vibration at idle</td>
      <td>Engine mounts</td>
    </tr>
    <tr>
      <td>Noise from the tunnel</td>
      <td>Torque tube bearings</td>
    </tr>
    <tr>
      <td>Warm air on a cold setting</td>
      <td>Heater valve, or a vacuum leak</td>
    </tr>
    <tr>
      <td>An automatic stalls or cranks slowly when hot</td>
      <td>Crankshaft end float, before you drive it again</td>
    </tr>
  </tbody>
</table>

<h2>Historic vehicle tax</h2>
<p>
  These are the rules as of January 2027. Check <a href="https://www.gov.uk/historic-vehicles">GOV.UK</a> before you
  rely on them.
</p>
<p>
  Add 41 to the year in which your car was built: it qualifies on 1 April of that year. The future dates below assume
  that the rule stays as it is.
</p>
<table>
  <thead>
    <tr>
      <th>Built in</th>
      <th>Free tax from</th>
      <th>Models</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>1985 or earlier</td>
      <td>Already eligible</td>
      <td>4.5-litre 928, 928 S, S2</td>
    </tr>
    <tr>
      <td>1986</td>
      <td>1 April 2027</td>
      <td>Last S2, first S4</td>
    </tr>
    <tr>
      <td>1987</td>
      <td>1 April 2028</td>
      <td>S4</td>
    </tr>
    <tr>
      <td>1988</td>
      <td>1 April 2029</td>
      <td>S4, S4 SE, Club Sport</td>
    </tr>
    <tr>
      <td>1989</td>
      <td>1 April 2030</td>
      <td>S4, GT</td>
    </tr>
    <tr>
      <td>1990</td>
      <td>1 April 2031</td>
      <td>S4, GT</td>
    </tr>
    <tr>
      <td>1991</td>
      <td>1 April 2032</td>
      <td>Last S4 and GT, first GTS</td>
    </tr>
    <tr>
      <td>1992 to 1995</td>
      <td>1 April 2033 to 2036</td>
      <td>GTS</td>
    </tr>
  </tbody>
</table>
<p>
  It is the build date that counts. A model year starts in the previous summer, so a 1987 S4 may have been built in
  1986, and the chassis number’s year letter cannot settle it. If the car was registered later than the cut-off, you
  need proof of when it was built.
</p>
<p>
  Nothing happens automatically. Apply at a Post Office with the V5C, any tax reminder, and either an MOT certificate or
  form V112. You must still tax the car each year, at £0. Cars used commercially, or for hire or reward, do not qualify.
</p>

<h2>MOT exemption</h2>
<p>
  A car needs no MOT once it was built or first registered more than 40 years ago. That runs from the car’s own
  anniversary, so it can come before free tax. You declare the exemption when you tax the car.
</p>
<p>
  It does not apply to a car that has been substantially changed, such as by a different chassis, body, axle or engine
  that alters how it works. An identical engine, or one offered in that model at the time, is fine. An exempt car must
  still be roadworthy: driving a dangerous one can cost up to £2,500 and three points. Northern Ireland has its own
  rules, which are not covered here.
</p>

<h2>ULEZ and other zones</h2>
<ul>
  <li>
    <strong>London’s ULEZ</strong> covers Greater London and costs £12.50 a day. Expect to pay until your car is in the
    historic tax class. Turning 40 is not enough: you must have changed the class. Check your registration with
    <a href="https://tfl.gov.uk/">Transport for London</a> before you travel.
  </li>
  <li><strong>The Congestion Charge</strong> applies to historic cars as well.</li>
  <li>
    <strong>Scotland’s low emission zones</strong> exempt cars that are at least 30 years old, out of production and not
    substantially changed. Every 928 is now old enough.
  </li>
</ul>
<p>For any other clean air zone, check with the council that runs it.</p>

<h2>Sources</h2>
<p>
  This guide was compiled by an AI model from excerpts of the pages below, some seen only as quoted by others. The club
  has not checked it, and Porsche’s own maintenance schedule was not available.
</p>
<ul>
  <li>
    Timing belt: <a href="https://docslib.org/doc/3180098">a technical paper on DocsLib</a>,
    <a href="https://dkkocab.github.io/timingBelt.html">an owner’s write-up</a>,
    <a href="http://jenniskens.livedsl.nl/Technical/Tips/0/MyTip091.htm">Jenniskens’ 928 tips</a>,
    <a href="https://sem.pca.org/2014/03/24/sharks-bite-but-you-can-bite-back/">Porsche Club of America</a>
  </li>
  <li>
    Fluids:
    <a href="http://www.flussigmagazine.com/12/post/2016/09/porsche-968-g4400-manual-gearbox-oil-change.html"
      >flüssig magazine</a
    >, <a href="https://www.callasrennsport.com/blog/engine-oil-maintenance">Callas Rennsport</a>,
    <a href="https://www.mi928.com/blog/care-and-feeding-of-sharks-part-2b">mi928.com</a>,
    <a href="https://www.porscherepair.us/porsche-928-maintenance/note-dgg.html">porscherepair.us</a>
  </li>
  <li>
    Flex plate: <a href="https://www.928.org.uk/articles/678-flex-plate-clamp.html">928.org.uk</a>,
    <a href="http://jenniskens.livedsl.nl/Technical/Tips/5/MyTip554.htm">Jenniskens’ 928 tips</a>,
    <a href="https://rennlist.com/forums/928-forum/1146423-tbf-check-the-end-float-of-the-crank.html">Rennlist</a>
  </li>
  <li>
    Fire and fuel:
    <a href="https://porscheforum.com.au/topic/9434-fire-dont-let-this-happen-to-you/page/2/">Porsche Forum Australia</a
    >, <a href="https://munks.com/master-cylinder-articles/page/8">munks.com</a>,
    <a href="https://www.essexclassicvehicles.co.uk/e10-petrol">Essex Classic Vehicles</a>
  </li>
  <li>
    Faults: <a href="http://www.jdsporsche.com/fault%20find.html">JDS Porsche</a>,
    <a href="http://www.electronikrepair.com/page9.html">Electronik Repair</a>,
    <a href="https://classicsworld.co.uk/guides/porsche-928-buyers-guide/">Classics World</a>,
    <a href="https://members.rennlist.com/pirtle/svc_heatv.html">Rennlist</a>,
    <a href="https://en.wikipedia.org/wiki/Porsche_928">Wikipedia</a>
  </li>
  <li>
    Tax and MOT: <a href="https://www.gov.uk/historic-vehicles">GOV.UK</a>,
    <a href="https://radiotimesmoney.com/news/historic-car-tax-when-you-can-stop-paying-car-tax">Radio Times Money</a>,
    <a href="https://www.classiccarsmagazine.co.uk/mot-and-road-tax-exemption/">Classic Cars</a>
  </li>
  <li>
    Emission zones:
    <a
      href="https://tfl.gov.uk/corporate/transparency/freedom-of-information/foi-request-detail?referenceId=FOI-0061-2324"
      >Transport for London</a
    >, <a href="https://echo-news.co.uk/news/23667593.ulez-old-car-ulez-exempt">the Echo</a>,
    <a href="http://www.fbhvc.co.uk/legislation-and-fuels/emissions-/">FBHVC</a>,
    <a href="https://www.edinburgh.gov.uk/roads-travel-parking/lez-exemptions">City of Edinburgh Council</a>
  </li>
</ul>
