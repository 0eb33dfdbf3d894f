import type { WeekContent } from 'src/content/types';

export const SECOND_TRIMESTER_WEEKS: WeekContent[] = [
  {
    week: 14,
    sizeObject: 'Lemon',
    imageKey: 'lemon',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 8.5,
      lengthBasis: 'crownRump',
      weightG: 43,
    },
    summary: 'A neck and a new trimester',
    babyText:
      'The second trimester opens with a change of profile. Your baby’s neck is becoming distinct at about this time, so the head no longer seems to rest directly on the shoulders. The spleen is joining in the work of making blood cells, and the genitals are growing more defined. From the top of the head to the bottom, your baby would just about span the palm of your hand.',
    tips: [
      'Nausea often starts to ease around now. Tell your midwife or doctor if yours is hanging on, and call them right away if vomiting is severe.',
      'US guidance adds some extra calories from this trimester, while UK guidance adds none yet. Ask your midwife or doctor what suits you.',
      'Try pelvic floor exercises: squeeze as if holding in urine, then let go fully. Don’t do them while you pee. Your midwife or doctor can teach you.',
    ],
  },
  {
    week: 15,
    sizeObject: 'Pear',
    imageKey: 'pear',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 10.1,
      lengthBasis: 'crownRump',
      weightG: 70,
    },
    summary: 'A hairline is mapped out',
    babyText:
      'Long before there is anything to comb, the pattern of your baby’s hair is being laid out across the scalp. That happens at roughly this point, while a larger project continues underneath. The skeleton is steadily building bone, giving the lengthening body a firmer frame. For all this progress, your baby is still very light, and most people can’t feel any movement just yet.',
    tips: [
      'The quad blood test is a screening option around now in the US. In the UK, it is offered if nuchal screening wasn’t possible.',
      'Make time for a dental checkup, and mention that you are pregnant when you book it.',
      'Keep a running list of questions on your phone. The ones that occur to you at midnight are easy to forget at a visit.',
    ],
  },
  {
    week: 16,
    sizeObject: 'Avocado',
    imageKey: 'avocado',
    size: {
      comparison: 'length',
      article: 'an',
      lengthCm: 11.6,
      lengthBasis: 'crownRump',
      weightG: 100,
    },
    summary: 'Trying out expressions',
    babyText:
      'Your baby’s head is more upright than it was, and the face is on the move. At around 16 weeks, small muscles can produce something like a squint or a frown. These expressions come and go at random, with no mood behind them. The eyes are starting to move too, drifting slowly beneath closed lids. Sometime between now and 24 weeks, most people feel a first movement.',
    tips: [
      'First movements, often faint flutters, are usually felt between 16 and 24 weeks. If you have felt none by 24 weeks, call your midwife or doctor right away.',
      'In the UK, a routine visit falls at about 16 weeks. Wherever you live, ask about any test results you haven’t heard yet.',
      'Save the number for your midwife or doctor in Settings, and find out who answers at night and on weekends.',
    ],
  },
  {
    week: 17,
    sizeObject: 'Small apple',
    imageKey: 'apple',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 13,
      lengthBasis: 'crownRump',
      weightG: 140,
    },
    summary: 'Rehearsing how to feed',
    babyText:
      'Feeding takes practice, and rehearsals begin months ahead. Your baby is making sucking motions by about now, adding to the swallowing that started a few weeks ago. In the bowel, a substance called meconium is slowly collecting, which is what makes up a newborn’s first stool. Down at the far end of those thin legs, toenails are starting to grow on very small toes.',
    tips: [
      'Your mood is part of your care. Tell your midwife or doctor if you feel low or anxious, and call them right away if it feels like too much.',
      'Think of one person you can be honest with about how pregnancy is going, and make a habit of checking in with them.',
      'If you have thoughts of harming yourself, call your midwife or doctor now. If you might act on them, call your local emergency number.',
    ],
  },
  {
    week: 18,
    sizeObject: 'Bell pepper',
    imageKey: 'bell-pepper',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 14.2,
      lengthBasis: 'crownRump',
      weightG: 190,
    },
    summary: 'The ears stand out',
    babyText:
      'Your baby’s ears are beginning to stand out from the sides of the head, although responding to sound generally comes a little later. Swallowing practice continues, one sip of amniotic fluid at a time. The body is now detailed enough for a closer look, which is why the anatomy scan is usually offered from about this week. It checks how your baby is developing, part by part.',
    tips: [
      'The anatomy scan is usually done at 18 to 22 weeks in the US and 18 to 20 in the UK. If you have no date yet, ask for one.',
      'A scan can bring unexpected news. If you would like someone with you, check ahead of time whether you can bring them.',
      'Take your time when you stand up. If you feel dizzy or faint, sit down and call your midwife or doctor right away.',
    ],
  },
  {
    week: 19,
    sizeObject: 'Large tomato',
    imageKey: 'tomato',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 15.3,
      lengthBasis: 'crownRump',
      weightG: 240,
    },
    summary: 'A coat for delicate skin',
    babyText:
      'Months spent floating in fluid call for some skin care. Around this week, a creamy white coating called vernix starts to spread over your baby’s body as a protective layer. This is also about the earliest that researchers have seen a baby respond to sound. Hearing arrives gradually, beginning with low tones, and many babies don’t react to noise until some weeks later.',
    tips: [
      'Stretching ligaments can ache in mid-pregnancy, but pain has other causes too. Call your midwife or doctor about any pain, right away if it is severe or lasts.',
      'Call your midwife or doctor right away for belly pain that is severe or won’t go away. If it is sharp and constant, call your local emergency number.',
      'If waistbands are digging in, a few soft, stretchy basics go a long way. Borrowed or secondhand ones do the job just as well.',
    ],
  },
  {
    week: 20,
    sizeObject: 'Large banana',
    imageKey: 'banana',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 25.6,
      lengthBasis: 'crownHeel',
      weightG: 331,
    },
    summary: 'Now measured head to heel',
    babyText:
      'If this week’s length looks like a leap, it is the measuring that changed. Until now, this guide measured from head to bottom. From week 20 it measures from head to heel, so the extra 10 centimeters or so, about 4 inches, is mostly legs. Those legs are moving with more strength, too. Here at the halfway point of the count, your baby’s skin is usually covered in fine, downy hair called lanugo.',
    tips: [
      'Call your midwife or doctor now for a bad or lasting headache, vision changes, pain below the ribs, or a swollen face or hands. They can signal preeclampsia.',
      'In the UK, the whooping cough vaccine is usually offered at about 20 weeks. In the US it comes later, from week 27.',
      'Before you leave your anatomy scan, ask who will explain the results and whether anything needs a second look.',
    ],
  },
  {
    week: 21,
    sizeObject: 'Large carrot',
    imageKey: 'carrot',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 27.4,
      lengthBasis: 'crownHeel',
      weightG: 399,
    },
    summary: 'A thumb finds the mouth',
    babyText:
      'Hand and mouth are starting to find each other. By about this week your baby may be able to suck a thumb, putting all those practice motions to use. There is a quieter milestone, too. Early in pregnancy the placenta was the heavier of the two, but by about now your baby has usually overtaken it, with most of the growing still to come.',
    tips: [
      'Birth classes can fill up early. Ask your midwife or doctor what is offered nearby or online, and whether any are free.',
      'If you have a choice of where to give birth, ask about a tour. Seeing a place often brings up questions you hadn’t thought of.',
      'Consider who you would like with you in labor. It can be anyone who helps you feel steady and listened to.',
    ],
  },
  {
    week: 22,
    sizeObject: 'Small papaya',
    imageKey: 'papaya',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 29,
      lengthBasis: 'crownHeel',
      weightG: 478,
    },
    summary: 'Eyebrows are showing',
    babyText:
      'Two faint eyebrows are appearing at about this stage, giving your baby’s face a little more character. Out of sight, the body is laying down brown fat, a special kind whose job is to produce heat. It is an early provision for the cooler world outside the uterus. In babies who have testes, these are typically starting their slow descent from the abdomen.',
    tips: [
      'Tell your midwife or doctor if back or pelvic pain makes it hard to get around. For a dull backache, cramps or pelvic pressure, call them right away.',
      'Give your back less to do: split heavy shopping into smaller loads, and say yes when someone offers to carry it.',
      'A dull backache or pressure in your pelvis can be a sign of preterm labor. Call your midwife or doctor right away if you notice either.',
    ],
  },
  {
    week: 23,
    sizeObject: 'Large mango',
    imageKey: 'mango',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 30.6,
      lengthBasis: 'crownHeel',
      weightG: 568,
    },
    summary: 'Hiccups may begin',
    babyText:
      'If you notice a run of small, evenly spaced jumps, it may be hiccups, which babies can have from around now. Behind closed lids, your baby’s eyes are starting to make quick, darting movements. Fine ridges are also rising on the palms of the hands and the soles of the feet. They are the groundwork for fingerprints and footprints, in a pattern that belongs to no one else.',
    tips: [
      'Repeated tightenings, cramps or watery discharge before 37 weeks can mean preterm labor. Call your midwife or doctor immediately.',
      'If you work or study, look into your leave now. Rights and notice deadlines differ by country and employer.',
      'Once you are feeling movements, notice when they tend to come. Call your midwife or doctor right away if they slow, stop or change.',
    ],
  },
  {
    week: 24,
    sizeObject: 'Large ear of corn',
    imageKey: 'corn',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 32.2,
      lengthBasis: 'crownHeel',
      weightG: 670,
    },
    summary: 'Skin with room to grow',
    babyText:
      'Your baby is long and lean at this stage, with wrinkled skin that has yet to be filled out by fat. You may hear 24 weeks described as a milestone. From around this point, some babies who are born very early can survive with the help of intensive care. The lungs and brain still have months of maturing ahead, and your midwife or doctor can talk through what that means.',
    tips: [
      'If you haven’t felt your baby move by 24 weeks, call your midwife or doctor now instead of saving it for your next visit.',
      'A glucose test checks for gestational diabetes at 24 to 28 weeks. It is routine in the US, and offered in the UK if you have risk factors.',
      'If you are booked for a glucose test, ask whether you can eat beforehand and how long it takes. Bring something to read.',
    ],
  },
  {
    week: 25,
    sizeObject: 'Large zucchini',
    imageKey: 'zucchini',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 33.7,
      lengthBasis: 'crownHeel',
      weightG: 785,
    },
    summary: 'Sounds are getting through',
    babyText:
      'The outside world is starting to make an impression. At around this age, a sudden noise can startle your baby, and you might feel the jump that follows. Some babies begin to react to voices as well, and yours is the closest one there is. Hearing is still a work in progress, and the range of sounds your baby can pick up keeps widening well into the third trimester.',
    tips: [
      'If your face looks puffy or your hands are swelling, call your midwife or doctor right away and describe what has changed.',
      'In the UK, there is usually an extra visit at 25 weeks for a first baby. Schedules differ elsewhere, so check when your next one is.',
      'Talk, sing or read aloud to your baby if you feel like it. A recipe or the sports page will do as well as a lullaby.',
    ],
  },
  {
    week: 26,
    sizeObject: 'Large eggplant',
    imageKey: 'eggplant',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 35.1,
      lengthBasis: 'crownHeel',
      weightG: 913,
    },
    summary: 'The lungs look ahead to air',
    babyText:
      'Your baby’s lungs have never held air, but they are preparing for it. By roughly this week they are beginning to make surfactant, a slippery substance that helps the tiny air sacs stay open after birth. It is one step in a long process, as the lungs go on maturing until the end of pregnancy. Along the edges of the eyelids, a fringe of lashes is growing in.',
    tips: [
      'Ask your midwife or doctor whether your iron level is due for a check, and talk to them before adding a supplement.',
      'Beans, lentils, leafy greens and well-cooked meat all bring iron to a meal. See if one of them fits into dinner tonight.',
      'Constipation is worth bringing up, however awkward it feels. Your midwife or doctor can suggest what to try in pregnancy.',
    ],
  },
  {
    week: 27,
    sizeObject: 'Cauliflower',
    imageKey: 'cauliflower',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 36.6,
      lengthBasis: 'crownHeel',
      weightG: 1055,
    },
    summary: 'Tuning in to low notes',
    babyText:
      'Hearing develops from the bass upward. By about 27 weeks, most babies respond to low tones, while the high notes take several weeks longer. Your baby’s appearance is softening too, as fat gathers beneath the skin and starts to smooth it out. This is the last week of the second trimester, a stretch in which the average baby goes from the weight of a small egg to that of a hefty book.',
    tips: [
      'In the US, the whooping cough vaccine (Tdap) is offered at 27 to 36 weeks in each pregnancy. In the UK, ask now if you haven’t had it.',
      'Planning to fly? Check with your midwife or doctor and the airline first. Some airlines want a letter from 28 weeks.',
      'The flu vaccine can be given in any week of pregnancy. If it is flu season and you haven’t had one, ask your midwife or doctor about it.',
    ],
  },
];
