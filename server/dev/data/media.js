const VIDEO_DURATION_SEC = 10;

const CREATORS = {
  studio: { creator: 'Seinpan Studio', creatorMy: 'စိန်ပန်း စတူဒီယို' },
  ensemble: { creator: 'Seinpan Ensemble', creatorMy: 'စိန်ပန်း တီးဝိုင်း' },
};

const VIDEO_ROWS = [
  // id, category, title, titleMy
  ['bagan-balloons', 'travel', 'Balloons over Bagan', 'ပုဂံကောင်းကင်မှ မီးပုံးပျံများ'],
  ['light-sticks', 'kpop', 'An ocean of light sticks', 'မီးချောင်း ပင်လယ်'],
  ['paper-pinwheel', 'diy', 'Fold a paper pinwheel', 'စက္ကူ လေရဟတ် ခေါက်နည်း'],
  ['pattala-minute', 'music', 'A tune on the pattala', 'ပတ္တလား တီးလုံး'],
  ['inle-morning', 'travel', 'Morning on Inle Lake', 'အင်းလေးကန် နံနက်ခင်း'],
  ['dance-practice', 'kpop', 'Learn the chorus dance', 'သံပြိုင်အက လေ့ကျင့်မယ်'],
  ['basil-pot', 'diy', 'Grow basil by the window', 'ပြတင်းပေါက်မှာ ပင်စိမ်း စိုက်နည်း'],
  ['record-groove', 'music', 'Sunday on the turntable', 'တနင်္ဂနွေ ဓာတ်ပြားသံ'],
];

const TRACK_ROWS = [
  // id, category, title, titleMy, durationSec
  ['flame-tree', 'local', 'Flame Tree Road', 'စိန်ပန်းလမ်း', 52],
  ['night-drive', 'international', 'Night Drive', 'ညခရီး', 48],
  ['monsoon', 'local', 'First Monsoon Rain', 'မိုးဦးကျ', 46],
  ['slow-orbit', 'international', 'Slow Orbit', 'ဂြိုဟ်ပတ်လမ်း', 54],
  ['river-ferry', 'local', 'River Ferry', 'ကူးတို့ဆိပ်', 44],
  ['weekend', 'international', 'Weekend Colours', 'ပိတ်ရက် အရောင်များ', 42],
  ['lanterns', 'local', 'Lanterns for You', 'သင့်အတွက် မီးပုံးများ', 50],
  ['city-lights', 'international', 'Windows at Midnight', 'သန်းခေါင် ပြတင်းများ', 45],
];

function buildVideo([id, category, title, titleMy]) {
  const paths = { filePath: `videos/${id}.mp4`, artworkPath: `videos/${id}.webp` };
  const durationSec = VIDEO_DURATION_SEC;
  return { id, kind: 'video', category, title, titleMy, ...CREATORS.studio, ...paths, durationSec };
}

function buildTrack([id, category, title, titleMy, durationSec]) {
  const paths = { filePath: `tracks/${id}.m4a`, artworkPath: `tracks/${id}.webp` };
  const creators = category === 'local' ? CREATORS.ensemble : CREATORS.studio;
  return { id, kind: 'track', category, title, titleMy, ...creators, ...paths, durationSec };
}

/** The files in dev/media. The API lists the last saved item first, so the rows are reversed. */
export const MEDIA_SAMPLES = [
  ...VIDEO_ROWS.map(buildVideo),
  ...TRACK_ROWS.map(buildTrack),
].reverse();
