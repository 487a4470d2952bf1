import type { Language } from '@shared/enums';

/** A base model has only these to learn the tone from. Without one it drifts into news and advertisements. */
export const examples: Record<Language, string> = {
  en: `Bedtime stories for small children

The mouse and the apple

A little mouse lived under an old tree. One morning she found a big red apple in the grass. She pushed it gently, but it was too heavy. A bird flew down from a branch. “Shall I help you?” he asked. Together they rolled the apple past the flowers and over the warm stones. The mouse was very happy. She gave her friend the sweetest piece. Then the sun went down, and the wind rocked the leaves. The mouse curled up in her soft bed and closed her eyes.

The end. And here is another sweet little story.`,
  ar: `حكايات قبل النوم للأطفال الصغار

حكاية البطة مع التفاحة

عاشت بطة صغيرة تحت شجرة كبيرة. وفي الصباح وجدت تفاحة حمراء بين الأعشاب. دفعتها برفق، لكنها كانت ثقيلة. نزلت حمامة من الغصن وقالت: «هل أساعدك؟» حملت الصديقتان التفاحة بين الأزهار الملونة والفراشات الجميلة. فرحت البطة كثيرا وشكرت صديقتها. ثم أعطتها قطعة حلوة، وضحكتا معا. غابت الشمس، وحرك النسيم أوراق الشجر. دخلت البطة بيتها الدافئ وأغمضت عينيها.

النهاية. وهذه حكاية لطيفة أخرى للأطفال.`,
  fr: `Histoires du soir pour les tout-petits

La souris et la pomme

Une petite souris vivait sous un vieil arbre. Un matin, elle trouva une grosse pomme rouge dans l’herbe. Elle la poussa doucement, mais le fruit était trop lourd. Un oiseau descendit de sa branche pour l’aider. Ensemble, ils firent rouler la pomme entre les fleurs et les cailloux tièdes. La souris était très contente. Elle offrit à son ami le morceau le plus sucré. Puis le soleil se coucha, et le vent berça les feuilles. La souris se blottit dans son lit douillet et ferma les yeux.

Fin. Et voici une autre jolie petite histoire.`,
  es: `Cuentos para dormir para niños pequeños

La ratoncita y la manzana

Una ratoncita vivía bajo un árbol muy viejo. Una mañana encontró una gran manzana roja en la hierba. La empujó con cuidado, pero pesaba demasiado. Un pajarito bajó de su rama para ayudarla. Juntos hicieron rodar la manzana entre las flores y las piedras tibias. La ratoncita estaba muy contenta. Le regaló a su amigo el trozo más dulce. Luego el sol se escondió y el viento meció las hojas. La ratoncita se acurrucó en su camita y cerró los ojos.

Fin. Y aquí va otro cuento tierno y alegre.`,
  pt: `Histórias de ninar para crianças pequenas

A ratinha e a maçã

Uma ratinha morava debaixo de uma árvore antiga. Certa manhã, encontrou uma grande maçã vermelha na grama. Ela empurrou com cuidado, mas a fruta era pesada demais. Um passarinho desceu do galho para ajudar. Juntos, rolaram a maçã entre as flores e as pedras mornas. A ratinha ficou muito contente. Deu ao amigo o pedaço mais doce. Depois o sol se escondeu, e o vento balançou as folhas. A ratinha se aconchegou na caminha macia e fechou os olhos.

Fim. E aqui vai outra historinha doce e alegre.`,
  de: `Gutenachtgeschichten für kleine Kinder

Die Maus und der Apfel

Eine kleine Maus wohnte unter einem alten Baum. Eines Morgens fand sie einen großen roten Apfel im Gras. Sie schob ihn vorsichtig an, aber er war zu schwer. Ein Vogel flog von seinem Ast herab und half ihr. Zusammen rollten sie den Apfel an den Blumen vorbei und über die warmen Steine. Die Maus freute sich sehr. Sie schenkte ihrem Freund das süßeste Stück. Dann ging die Sonne unter, und der Wind wiegte die Blätter. Die Maus kroch in ihr weiches Bett und schloss die Augen.

Ende. Und hier ist noch eine liebe kleine Geschichte.`,
  hi: `छोटे बच्चों के लिए सोने से पहले की कहानियाँ

गिलहरी और लाल सेब

एक पुराने पेड़ पर एक नन्ही गिलहरी रहती थी। एक सुबह उसे घास में एक बड़ा लाल सेब मिला। उसने धीरे से धक्का दिया, लेकिन सेब बहुत भारी था। एक चिड़िया मदद करने के लिए डाल से उतर आई। दोनों ने मिलकर सेब को फूलों के बीच से लुढ़काया। गिलहरी बहुत खुश हुई। उसने अपनी दोस्त को सबसे मीठा टुकड़ा दिया। फिर सूरज छिप गया और ठंडी हवा चलने लगी। गिलहरी ने अपने नरम बिस्तर में आँखें बंद कर लीं।

समाप्त। अब बच्चों की एक और प्यारी कहानी सुनो।`,
  zh: `给小朋友的睡前故事

小田鼠的红苹果

一只小田鼠住在大树下。一天早上，她在草地上找到了一个又大又红的苹果。她轻轻地推了推，可是苹果太重了。一只小鸟从树枝上飞下来帮忙。他们一起把苹果滚过花丛，滚过暖暖的石头。小田鼠高兴极了。她把最甜的一块送给了好朋友。太阳下山了，微风轻轻摇着树叶。小田鼠躺在软软的小床上，闭上了眼睛。

故事讲完了。下面是另一个温馨的小故事。`,
};
