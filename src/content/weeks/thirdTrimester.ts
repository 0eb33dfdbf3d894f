import type { WeekContent } from 'src/content/types';

export const THIRD_TRIMESTER_WEEKS: WeekContent[] = [
  {
    week: 28,
    sizeObject: 'Butternut squash',
    imageKey: 'butternut-squash',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 37.6,
      lengthBasis: 'crownHeel',
      weightG: 1210,
    },
    summary: 'The eyelids begin to part',
    babyText:
      'After months of being sealed shut, your baby’s eyelids start to part at about this time. The chest is rising and falling in rhythmic breathing movements, a rehearsal carried out entirely without air. As the third trimester begins, kicks and rolls are usually still building. Every baby has a pattern of their own, and getting to know this one is what lets you notice a change.',
    tips: [
      'From 28 weeks, the advice is to fall asleep on your side, for naps too. A pillow behind your back can make it more comfortable.',
      'If your blood type is Rh negative, an anti-D injection is usually offered around now. Ask your midwife or doctor if you don’t know your type.',
      'In the UK, the RSV vaccine is offered from 28 weeks in each pregnancy. The US offers it later, and only in season.',
      'If your baby’s movements slow, stop or change, call your midwife or doctor at once, whatever the hour.',
    ],
  },
  {
    week: 29,
    sizeObject: 'Cabbage',
    imageKey: 'cabbage',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 38.6,
      lengthBasis: 'crownHeel',
      weightG: 1379,
    },
    summary: 'Stretching and grasping',
    babyText:
      'Your baby’s repertoire is widening. Alongside the kicks, there are likely to be long stretches by now, and the hands can close in a grasp. From your side of things, that may feel like a jab one moment and a slow roll the next. Movements tend to keep building until about 32 weeks. No single number fits every baby, so call your midwife or doctor at once about any change from what you usually feel.',
    tips: [
      'Get to know when and how your baby usually moves. If a day feels different, call your midwife or doctor right away.',
      'A home doppler or a phone app can’t tell you that your baby is well. If movements change or anything worries you, call your midwife or doctor right away.',
      'Itching on your palms or the soles of your feet needs checking in pregnancy. Call your midwife or doctor as soon as you notice it.',
    ],
  },
  {
    week: 30,
    sizeObject: 'Bunch of celery',
    imageKey: 'celery',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 39.9,
      lengthBasis: 'crownHeel',
      weightG: 1559,
    },
    summary: 'Eyes wide open',
    babyText:
      'Around this week your baby can open both eyes wide, though there is not much of a view. Hair may be growing in on the scalp, following the pattern laid out months ago. Deep inside the bones, the marrow is making blood cells, work that the liver and spleen handled earlier on. By the calendar, you are three quarters of the way to your due date.',
    tips: [
      'If sleep is getting harder, try a pillow between your knees and another under your belly as you settle on your side.',
      'Ask your midwife or doctor before treating heartburn, and call them right away for pain below your ribs. For chest pain, call your local emergency number.',
      'When nights are broken, rest on your side in the day. Tell your midwife or doctor about poor sleep, and call them right away if exhaustion feels extreme.',
    ],
  },
  {
    week: 31,
    sizeObject: 'Pineapple',
    imageKey: 'pineapple',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 41.1,
      lengthBasis: 'crownHeel',
      weightG: 1751,
    },
    summary: 'Filling out fast',
    babyText:
      'With much of the intricate work in place, the emphasis shifts to putting on weight. An average baby gains around 200 grams a week at this stage, or about 7 ounces, and it shows. The wrinkles of the second trimester are smoothing away as your baby fills out. Babies differ a good deal in size by now, so take the figures here as the middle of a wide range.',
    tips: [
      'Jot down your birth preferences on a single page, including what would matter most to you if plans had to change.',
      'Ask what pain relief is available where you plan to give birth, so you can weigh the choices while there is time to think.',
      'First baby in the UK? There is usually a visit at 31 weeks. Wherever you are, your next one is a good time to talk about the birth.',
    ],
  },
  {
    week: 32,
    sizeObject: 'Large cantaloupe',
    imageKey: 'cantaloupe',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 42.4,
      lengthBasis: 'crownHeel',
      weightG: 1953,
    },
    summary: 'Shedding a downy coat',
    babyText:
      'The soft lanugo that has covered your baby since mid-pregnancy starts to fall away at about this point, and the toenails have grown enough to be seen. Movements, which have been building for months, generally level off around now. Leveling off does not mean slowing down. You should go on feeling your baby just as often, and any drop is a reason to call your midwife or doctor at once.',
    tips: [
      'In most of the US, the RSV vaccine is offered at 32 to 36 weeks, from September to January. Mention it if you had one in an earlier pregnancy.',
      'Call right away every time your baby moves less or differently, even if you were checked only yesterday. Your midwife or doctor wants to know.',
      'When you have the energy to cook, make double and freeze half. Meals you can eat with one hand are especially useful.',
    ],
  },
  {
    week: 33,
    sizeObject: 'Bag of oranges',
    imageKey: 'oranges',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 43.7,
      lengthBasis: 'crownHeel',
      weightG: 2162,
    },
    summary: 'Noticing light and dark',
    babyText:
      'Your baby’s pupils can respond to light by around this week, narrowing and widening much as yours do. Most of the skeleton has been firming up for months, but the skull is an exception. It stays pliable, which allows the head to give a little during birth. The brain inside is far from finished, and goes on developing through the final weeks of pregnancy and beyond.',
    tips: [
      'Practice contractions, called Braxton Hicks, can be hard to tell from labor. If tightenings are painful or keep coming, call your midwife or doctor now.',
      'Before 37 weeks, call your midwife or doctor the moment you suspect labor. There is no need to time contractions first.',
      'Work out how you would reach your hospital or birth center by day and by night, with a backup ride and the right entrance.',
    ],
  },
  {
    week: 34,
    sizeObject: 'Bunch of beets',
    imageKey: 'beets',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 45,
      lengthBasis: 'crownHeel',
      weightG: 2377,
    },
    summary: 'Nails reach the fingertips',
    babyText:
      'The fingernails that began as faint traces in the first trimester have, by about now, grown all the way to the fingertips. Your baby is likely to be curled up, with knees drawn toward the chest, which is how so much length fits inside you. It is a snug arrangement, but babies keep moving in it. If you feel less movement than usual, call your midwife or doctor right away.',
    tips: [
      'Start a bag for the birth: medical notes, comfortable clothes, toiletries, pads, a long charging cable, and baby clothes and diapers.',
      'If children, pets or anyone else depends on you, agree now on who can step in at short notice.',
      'Some UK clinics give anti-D in two doses, the second at 34 weeks. If you are Rh negative, check which plan yours follows.',
    ],
  },
  {
    week: 35,
    sizeObject: 'Honeydew melon',
    imageKey: 'honeydew',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 46.2,
      lengthBasis: 'crownHeel',
      weightG: 2595,
    },
    summary: 'Hearing the high notes',
    babyText:
      'Your baby’s range of hearing has been widening for weeks. Low tones came first, and by around 35 weeks babies tend to react to high ones as well, so more of your everyday soundtrack may be registering. The body is noticeably plumper, with arms and legs that are rounding out. On average, a baby weighs about twice as much now as at the start of the third trimester.',
    tips: [
      'However you are thinking of feeding your baby, ask your midwife or doctor who can help in the first days, and save the number.',
      'If you will be traveling by car, install the infant seat ahead of time and practice with the straps while nobody is in a hurry.',
      'Ask your midwife or doctor to go over safe sleep for newborns, and pass the advice on to anyone who may help with care.',
    ],
  },
  {
    week: 36,
    sizeObject: 'Bunch of tulips',
    imageKey: 'tulips',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 47.4,
      lengthBasis: 'crownHeel',
      weightG: 2813,
    },
    summary: 'Often head down by now',
    babyText:
      'Many babies have settled head down by this week, and your midwife or doctor will usually check which way yours is lying. Some are bottom or feet first, which is called breech and calls for a conversation about your options. The lungs, after months of preparation, are generally close to mature. They still have some finishing to do, and your baby continues to put on weight in the meantime.',
    tips: [
      'If your baby is breech, you may be offered a procedure to turn them. Ask about its benefits, its risks and the alternatives.',
      'In the US, a group B strep swab is routine at 36 or 37 weeks. In the UK it isn’t, so speak up if you have carried it before.',
      'Many airlines stop carrying pregnant passengers at about this point. Talk to your midwife or doctor before any trip far from home.',
    ],
  },
  {
    week: 37,
    sizeObject: 'Leek',
    imageKey: 'leek',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 48.6,
      lengthBasis: 'crownHeel',
      weightG: 3028,
    },
    summary: 'Important finishing work',
    babyText:
      'This week goes by two names. In the UK, 37 weeks counts as full term, while in the US it is called early term, a reminder that the brain, lungs and liver are still maturing. From the outside, your baby probably looks much like a newborn. The face can run through a whole range of expressions by now, a long way from the first random frowns of the second trimester.',
    tips: [
      'If you think labor may be starting, call your midwife or doctor now, day or night. You don’t need to be sure, and a timer can’t decide it for you.',
      'If your water breaks or you have any bleeding, call your midwife or doctor immediately, with or without contractions.',
      'Contractions are timed from the start of one to the start of the next. You never need to time them before you call your midwife or doctor.',
    ],
  },
  {
    week: 38,
    sizeObject: 'Rhubarb stalk',
    imageKey: 'rhubarb',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 49.8,
      lengthBasis: 'crownHeel',
      weightG: 3236,
    },
    summary: 'The last of the downy hair',
    babyText:
      'Most of the lanugo has usually gone by now, leaving perhaps a little fuzz here and there. In the bowel, your baby is storing the meconium that has been collecting since the second trimester. No calendar can say which day labor will begin. In low-risk pregnancies, more than nine in ten births happen within two weeks either side of the due date.',
    tips: [
      'Ask your midwife or doctor when to come in during labor, as advice differs by place and after an earlier birth. Call as soon as you think it has begun.',
      'Call your midwife or doctor immediately if a contraction lasts more than 2 minutes, or if you have six or more in 10 minutes.',
      'Keep your phone charged and your bag by the door, and make sure whoever is coming with you knows the plan.',
    ],
  },
  {
    week: 39,
    sizeObject: 'Small watermelon',
    imageKey: 'watermelon',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 50.7,
      lengthBasis: 'crownHeel',
      weightG: 3435,
    },
    summary: 'Reaching full term',
    babyText:
      'At 39 weeks, a pregnancy is full term by the US definition as well as the UK one. The changes now are mostly matters of degree. Your baby’s skin, once thin and wrinkled, has grown thicker, and fat is still being added underneath. Kicks and rolls should carry on as often as before, right up to labor and through it, so call your midwife or doctor at once if they slow.',
    tips: [
      'The mucus plug that seals the cervix may come away around now. If you see blood or fluid, or aren’t sure, call your midwife or doctor right away.',
      'You may be offered a membrane sweep to encourage labor. Practice differs by country, so ask what it involves before you decide.',
      'When people offer to help after the birth, give them something specific: a meal, a load of laundry or a grocery run.',
    ],
  },
  {
    week: 40,
    sizeObject: 'Small pumpkin',
    imageKey: 'pumpkin',
    size: {
      comparison: 'weight',
      article: 'a',
      lengthCm: 51.2,
      lengthBasis: 'crownHeel',
      weightG: 3619,
    },
    summary: 'Your due date arrives',
    babyText:
      'The date you have been counting toward opens this week, though it was always an estimate. Only about 4 in 100 babies are born on the day itself. Size varies too: most weigh somewhere around 2.5 to 4 kilograms, or roughly 5½ to 9 pounds. While you wait, your baby should be moving as often as ever. If that changes, call your midwife or doctor at once, day or night.',
    tips: [
      'Ask what the plan is if you pass your due date. In the UK, induction is usually offered from 41 weeks, and timing differs elsewhere.',
      'If the “any news?” messages are piling up, ask one person to handle updates, or simply leave them unanswered.',
      'Warning signs matter for a year after pregnancy too. Call your midwife or doctor right away for a lasting headache, a fever or a painful or swollen leg.',
    ],
  },
];
