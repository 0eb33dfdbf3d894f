import type { WeekContent } from 'src/content/types';

export const FIRST_TRIMESTER_WEEKS: WeekContent[] = [
  {
    week: 1,
    sizeObject: 'The count begins',
    imageKey: 'follicle',
    size: null,
    summary: 'An egg is ripening',
    babyText:
      'Pregnancy keeps an unusual calendar. The weeks are counted from the first day of your last period, about two weeks before conception, so there is no embryo yet. For now, the work is all preparation. In a typical cycle, an egg is ripening in one ovary while the lining of the uterus grows back. With IVF, these early weeks are worked out backward from the day of your transfer.',
    tips: [
      'Folic acid is advised from now until at least week 12, usually 400 micrograms a day. Some people need a prescribed dose, so ask your midwife or doctor.',
      'A daily tablet is easy to forget. If you take folic acid, tie it to something you do every morning, or set a reminder.',
      'Write down when your last period began and how long your cycles tend to run. Both help in working out a due date.',
    ],
  },
  {
    week: 2,
    sizeObject: 'A single cell',
    imageKey: 'ovum',
    size: null,
    summary: 'Egg and sperm may meet',
    babyText:
      'In a 28-day cycle, an ovary releases its egg near the start of this week. If a sperm reaches it in the fallopian tube, the two become a single cell, usually with 46 chromosomes, half from each. That cell divides, then divides again, making a microscopic embryo. With IVF, these first steps happen in a lab, and the transfer of a day 3 or day 5 embryo falls in this week.',
    tips: [
      'If you could be pregnant, the advice is to avoid alcohol. Finding another drink you look forward to makes the swap easier.',
      'If you smoke, you don’t have to stop on willpower alone. Your midwife or doctor can tell you what help there is nearby.',
      'Talk to your midwife or doctor before you start, stop or change any medicine, including those you buy without a prescription.',
    ],
  },
  {
    week: 3,
    sizeObject: 'A ball of cells',
    imageKey: 'blastocyst',
    size: null,
    summary: 'Settling into the lining',
    babyText:
      'What began as one cell is now a hollow ball of them, called a blastocyst. Around this time it nestles into the lining of your uterus, a step known as implantation. It is still tiny, yet its cells are already taking on different jobs. A small cluster tucked on the inside is the part that forms the embryo itself. All of this can happen before a test is able to tell you anything.',
    tips: [
      'It is usually too early for a reliable pregnancy test. Try once you have missed a period, or on the day your clinic gave you.',
      'Some people see light spotting around now. If you could be pregnant and notice any bleeding, call your midwife or doctor right away.',
      'The wait before a pregnancy test can feel long. Plan something absorbing, and confide in someone if you would like company.',
    ],
  },
  {
    week: 4,
    sizeObject: 'Poppy seed',
    imageKey: 'poppy-seed',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 0.1,
      lengthBasis: 'crownRump',
      weightG: 0,
    },
    summary: 'The placenta gets its start',
    babyText:
      'The embryo is barely a speck, and much of this week’s effort goes into building its surroundings. The amniotic sac is forming, a pocket of fluid that acts as a cushion. Beside it, a tiny yolk sac supplies nourishment for the time being. The placenta, which later takes over that job, is just getting started. On the outside, this is about when a period would be due.',
    tips: [
      'A home pregnancy test may give an answer around now. If the result is unclear or unexpected, ask your midwife or doctor what to do next.',
      'UK guidance is 10 micrograms of vitamin D a day in pregnancy. Advice differs by country, so check what applies where you live.',
      'Avoid vitamin A supplements in pregnancy. Advice on prenatal vitamins that include it differs by country, so show your midwife or doctor the label.',
      'A test result can bring joy, fear or several feelings at once. Who you tell, and when, is yours to decide.',
    ],
  },
  {
    week: 5,
    sizeObject: 'Sesame seed',
    imageKey: 'sesame-seed',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 0.2,
      lengthBasis: 'crownRump',
      weightG: 0,
    },
    summary: 'The brain and heart begin',
    babyText:
      'Two of the body’s most intricate parts start out as simple tubes. Along the embryo’s back, a strip of cells is folding in on itself to make the neural tube, the beginning of the brain and spinal cord. At about the same time, a second tube is forming where the heart belongs. Nothing looks much like a baby yet, and all of it would fit on the tip of a pencil.',
    tips: [
      'Get in touch with a midwife or doctor now to arrange your care. The first visit ideally happens by about 10 weeks.',
      'If you live with a health condition, mention it when you book your first visit, and ask whether you should be seen sooner.',
      'Low belly pain on one side, pain at the tip of your shoulder or bleeding can signal an ectopic pregnancy. Call your midwife or doctor right away.',
      'Sharp belly pain is an emergency if it is constant, or if you also feel very dizzy or faint. Call your local emergency number.',
    ],
  },
  {
    week: 6,
    sizeObject: 'Small pea',
    imageKey: 'pea',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 0.5,
      lengthBasis: 'crownRump',
      weightG: 0,
    },
    summary: 'The heart’s first flickers',
    babyText:
      'Somewhere around this week, the cells of the developing heart begin to pulse. It is only a flicker, and it starts well before the heart has found its final shape. The neural tube is closing along your baby’s back, enclosing the early brain and spinal cord. Small buds are also appearing on either side of the body, the first hint of where the arms and legs belong.',
    tips: [
      'Despite its name, morning sickness can arrive at any hour. Notice what sets it off for you, and plan around that where you can.',
      'If you wake up queasy, keep crackers or another plain snack by the bed and try a few bites before you get up.',
      'Early pregnancy can be tiring, so let some chores go. If the exhaustion feels extreme, call your midwife or doctor right away.',
    ],
  },
  {
    week: 7,
    sizeObject: 'Blueberry',
    imageKey: 'blueberry',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 1,
      lengthBasis: 'crownRump',
      weightG: 0,
    },
    summary: 'The brain races ahead',
    babyText:
      'Your baby’s brain is growing faster than the rest of the body at about this stage, which makes for a decidedly top-heavy outline. A face is being sketched in, starting with two shallow pits that mark the place of the nostrils. Lower down, the heart is changing from a simple tube into something with chambers. It is a great deal of construction for a body about as long as a fingernail is wide.',
    tips: [
      'When a full glass is more than you can face, take small sips through the day. If even those won’t stay down, call your midwife or doctor right away.',
      'If vomiting is severe or constant, call your midwife or doctor right away. You don’t have to put up with it.',
      'If cooking turns your stomach, keep meals simple, or let someone else take a turn at the stove.',
    ],
  },
  {
    week: 8,
    sizeObject: 'Raspberry',
    imageKey: 'raspberry',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 1.6,
      lengthBasis: 'crownRump',
      weightG: 1,
    },
    summary: 'Hands like tiny paddles',
    babyText:
      'The limbs are lengthening, with the arms running a little ahead of the legs. Each arm ends in a flat, rounded hand, more paddle than palm for the moment. Around now your baby also makes the very first movements, small twitches that are much too slight for you to notice. Feeling them is still some way off, and usually begins between 16 and 24 weeks.',
    tips: [
      'Skip raw milk and mold-ripened cheeses such as Brie. Food advice differs by country, so ask your midwife or doctor for the local list.',
      'Cook meat all the way through, and leave liver off the menu while you are pregnant.',
      'Some fish are high in mercury and best avoided in pregnancy. Look up your country’s list before you next shop for seafood.',
    ],
  },
  {
    week: 9,
    sizeObject: 'Cherry',
    imageKey: 'cherry',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 2.4,
      lengthBasis: 'crownRump',
      weightG: 2,
    },
    summary: 'Elbows, eyelids and toes',
    babyText:
      'The broad outline is in place, and finer details are arriving. At about this point your baby’s arms gain elbows, and toes begin to show at the edges of the feet. The face is busy too: eyelids are forming over the eyes, and inside the mouth there is the start of a tongue. Little by little, the curled shape of the early weeks is becoming one you might recognize.',
    tips: [
      'For your first visit, bring a list of your medicines, what you know of your family’s health history, and your questions.',
      'Blood tests are usually part of early pregnancy care. Ask what each one looks for and how you will hear the results.',
      'In the UK, sickle cell and thalassemia screening is offered by week 10. Elsewhere, ask your midwife or doctor whether it is available.',
    ],
  },
  {
    week: 10,
    sizeObject: 'Strawberry',
    imageKey: 'strawberry',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 3.3,
      lengthBasis: 'crownRump',
      weightG: 4,
    },
    summary: 'The embryo stage is ending',
    babyText:
      'This week or thereabouts, the embryo stage draws to a close. In roughly two months, a single cell has become a small body with a head, arms and legs. The outer ears are taking shape on either side of your baby’s head. Hidden in the gums, tooth buds are forming as well, a remarkably early start on something that is not needed until well after birth.',
    tips: [
      'Keep caffeine to 200 mg a day or less. Tea, cola, energy drinks and chocolate count toward the total, along with coffee.',
      'Screening tests are offers, and the choice is yours. It can help to think first about what you would want to know, and why.',
      'A cell-free DNA blood test is possible from 10 weeks. It is an option in the US, while the UK’s NHS offers it after a higher-chance screening result.',
    ],
  },
  {
    week: 11,
    sizeObject: 'Fig',
    imageKey: 'fig',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 4.4,
      lengthBasis: 'crownRump',
      weightG: 7,
    },
    summary: 'From embryo to fetus',
    babyText:
      'You may notice a new word in your medical notes. From about now, your baby is called a fetus, the term used for the rest of pregnancy. Inside, the liver has taken on the job of making blood cells. The genitals are only beginning to develop and have weeks of shaping ahead. Growth is brisk: your baby is getting close to twice the length of two weeks ago.',
    tips: [
      'An early scan may move your due date. If your midwife or doctor gives you a new one, go by theirs and update it in Settings.',
      'Nuchal translucency screening is done by ultrasound, up to about 14 weeks. The window differs by country, so book soon if you want it.',
      'A screening result gives a chance, not a diagnosis. Ask your midwife or doctor to talk you through the numbers and your options.',
    ],
  },
  {
    week: 12,
    sizeObject: 'Lime',
    imageKey: 'lime',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 5.6,
      lengthBasis: 'crownRump',
      weightG: 14,
    },
    summary: 'Tiny nails are starting',
    babyText:
      'By around this week, all of the body’s main organ systems are present. They are early drafts, a long way from being able to work on their own, and much of the rest of pregnancy is given over to growing and maturing them. Meanwhile, some of the smallest details are getting attention. At the tips of your baby’s fingers, the first traces of nails are appearing.',
    tips: [
      'Ask your midwife or doctor about your chance of preeclampsia, a blood pressure condition of pregnancy, and whether it changes your care.',
      'Low-dose aspirin is recommended in some pregnancies. Take it only if your midwife or doctor advises it for you.',
      'There is no deadline for sharing your news. You might begin with the people you would want beside you whatever happens.',
    ],
  },
  {
    week: 13,
    sizeObject: 'Peach',
    imageKey: 'peach',
    size: {
      comparison: 'length',
      article: 'a',
      lengthCm: 7,
      lengthBasis: 'crownRump',
      weightG: 23,
    },
    summary: 'First swallows, firmer bones',
    babyText:
      'Around now, your baby starts to swallow small amounts of amniotic fluid and pass it back out as urine, a quiet loop that carries on through pregnancy. The skeleton, soft until recently, is beginning to harden into bone. In this guide, the first trimester ends with the last day of this week. Some calendars draw the line a little earlier, so you may hear either.',
    tips: [
      'About 150 minutes of moderate activity a week is the usual goal in pregnancy. Check with your midwife or doctor what suits you.',
      'If your midwife or doctor agrees that you can exercise, fit it into your day. A brisk walk to the store or around the park counts.',
      'If you haven’t had a first visit or been offered a scan, contact a midwife or doctor this week. Some screening windows close soon.',
    ],
  },
];
