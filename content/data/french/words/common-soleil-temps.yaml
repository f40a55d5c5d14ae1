- headword: soleil
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ☀️
  levels:
    1: La grosse boule qui brille dans le ciel le jour et nous réchauffe.
    2: Étoile qui donne à la Terre sa lumière et sa chaleur.
    3: Astre lumineux autour duquel tournent la Terre et les autres planètes de notre système.
    4: Astre du jour, source de vie et symbole d'éclat, de bonheur ou de puissance.
    5: Notre étoile ; par métonymie, son rayonnement direct, qui ajoute la chaleur à la simple clarté du « jour » ; au figuré, être qui illumine son entourage.
    6: En astrophysique, étoile naine jaune âgée d'environ 4,6 milliards d'années, qui tire son énergie de la fusion de l'hydrogène en hélium.
    7: Astre du jour, compté par les Anciens parmi les planètes et souvent divinisé ; Copernic en fit le centre du monde, l'astronomie moderne une étoile parmi d'autres.
  childExample: Le coq chante quand le soleil se lève.
  example: Endormi sur la plage, il a attrapé un coup de soleil.
  otherSenses:
    - { minLevel: 1, text: "Lumière et chaleur que l'on reçoit dehors quand il fait beau." }
  plainEtymology: Vient du latin « sol », le nom de cet astre chez les Romains.
  etymology: D'un dérivé populaire du latin sol, de même sens.
  etymons: [{ dictId: latin, headword: sol, meaning: soleil }]
  synonyms: [astre du jour]
  family: [ensoleillé, solaire, parasol, insolation]

- headword: solution
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 💡
  levels:
    1: La bonne réponse à une devinette ou à un problème.
    2: Réponse à un problème ou moyen de sortir d'une difficulté.
    3: Résultat ou démarche qui permet de résoudre une question théorique ou pratique.
    4: Issue trouvée à une difficulté, qui peut être rigoureuse ou n'être qu'un compromis.
    5: Ce qui dénoue un problème ou une crise. Elle supprime la difficulté, alors que l'« expédient » la contourne pour un temps.
    6: En mathématiques, objet qui satisfait aux conditions d'une équation ou d'un problème ; on peut en démontrer l'existence et l'unicité sans savoir le calculer.
    7: Proprement action de délier, d'où le dénouement d'une question, la dissolution d'un corps et la rupture, que conserve la locution souvent mal comprise « solution de continuité ».
  childExample: La solution de la devinette est écrite à l'envers en bas de la page.
  example: Cette équation n'admet aucune solution réelle.
  otherSenses:
    - { minLevel: 3, text: "Liquide dans lequel une substance est dissoute." }
  plainEtymology: Vient d'un verbe latin qui veut dire « défaire un nœud ».
  etymology: Du latin solutio, « action de délier », dérivé de solvere, « délier ».
  etymons: [{ dictId: latin, headword: solutio, meaning: action de délier }, { dictId: latin, headword: solvere, meaning: délier }]
  synonyms: [réponse, issue, clé]
  family: [résoudre, soluble, insoluble, dissolution]

- headword: son
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔊
  levels:
    1: Ce que tes oreilles entendent, comme une voix ou une cloche.
    2: Ce que l'on entend quand quelque chose vibre.
    3: Sensation auditive produite par une vibration qui se propage dans l'air.
    4: Phénomène audible que l'on caractérise par une hauteur, une intensité et un timbre.
    5: Ce que perçoit l'ouïe ; spécialement, vibration régulière et identifiable, par opposition au « bruit », confus ou importun.
    6: En acoustique, onde mécanique de pression qui exige un milieu matériel, parcourt environ 340 mètres par seconde dans l'air et s'entend de 20 à 20 000 hertz.
    7: Objet propre de l'ouïe selon Aristote, rapporté au nombre par les pythagoriciens ; le mot nomme à la fois la vibration et la sensation, que la science moderne a dissociées.
  childExample: Baisse le son de la télé, c'est trop fort !
  example: L'avion de chasse a franchi le mur du son.
  otherSenses:
    - { partOfSpeech: determiner, minLevel: 1, text: "Qui est à lui ou à elle, comme dans « son vélo »." }
    - { minLevel: 3, text: "Enveloppe des grains de céréales, séparée de la farine après la mouture." }
  plainEtymology: Vient du latin « sonus », qui veut dire « bruit ».
  etymology: Du latin sonus, « son, bruit ». Le possessif vient de suus.
  etymons: [{ dictId: latin, headword: sonus, meaning: son }]
  synonyms: [bruit, sonorité]
  family: [sonner, sonore, résonner, ultrason]

- headword: sonner
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔔
  levels:
    1: Faire « dring » ou « ding dong », comme un réveil ou une cloche.
    2: Faire entendre un bruit clair, souvent pour prévenir.
    3: Produire un son vibrant sous l'effet d'un choc ou d'un mécanisme.
    4: Retentir de manière à appeler, à avertir ou à marquer un moment attendu.
    5: Rendre un son ; au figuré, donner une impression de justesse ou de fausseté. Dit l'émission, quand « résonner » dit le prolongement dans l'espace.
    6: Produire ou tirer un son. Dans l'art campanaire, mettre une cloche en vibration, à la volée en la balançant, ou par tintement en la frappant immobile.
    7: Rendre un son. Le verbe s'employait jadis pour jouer de divers instruments, comme son équivalent italien, source de « sonate » ; cet usage subsiste pour le cor et le clairon.
  childExample: Mon réveil va sonner à sept heures.
  example: On entendait sonner les cloches du village voisin.
  otherSenses:
    - { minLevel: 1, text: "Appuyer sur le bouton d'une porte pour qu'on vienne ouvrir." }
    - { minLevel: 3, register: familiar, text: "Étourdir par un coup ou par une mauvaise nouvelle." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire un son ».
  etymology: Du latin sonare, « retentir », de la famille de sonus, « son ».
  etymons: [{ dictId: latin, headword: sonare, meaning: retentir }, { dictId: latin, headword: sonus, meaning: son }]
  synonyms: [tinter, retentir, carillonner]
  family: [son, sonnette, sonnerie, résonner]

- headword: sorcier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧙
  forms: [sorcière]
  levels:
    1: Dans les contes, homme qui prépare des potions et jette des sorts.
    2: Personne à qui l'on prête des pouvoirs magiques.
    3: Personne qui passe pour agir sur les êtres et les choses par des pratiques occultes.
    4: Détenteur supposé de pouvoirs surnaturels, à la fois consulté et redouté pour ses maléfices.
    5: Jeteur de sorts ; au figuré, personne d'une habileté inexplicable. Plus rustique et plus inquiétant que le « magicien », dont l'art se veut savant.
    6: En anthropologie, personne à qui l'on impute le pouvoir occulte de nuire ; dans le Bocage étudié par Jeanne Favret-Saada, elle n'existe qu'à travers l'accusation.
    7: D'abord diseur de sorts, il devient dans la démonologie de la fin du Moyen Âge le complice du diable ; les procès qui suivirent frappèrent surtout des femmes.
  childExample: Le vieux sorcier prépare une potion dans son chaudron.
  example: En manipulant le climat, l'homme jouerait à l'apprenti sorcier.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, register: familiar, text: "« Ce n'est pas sorcier », ce n'est pas difficile." }
  plainEtymology: Vient d'un mot latin qui désignait celui qui lit l'avenir en tirant au sort.
  etymology: D'un mot du latin populaire signifiant « diseur de sorts », dérivé de sors, « sort, oracle ».
  etymons: [{ dictId: latin, headword: sors, meaning: sort }]
  synonyms: [magicien, enchanteur, mage]
  family: [sort, sorcellerie, ensorceler]

- headword: sort
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qui t'arrive sans que tu le choisisses, comme gagner ou perdre aux dés.
    2: Ce qui arrive à quelqu'un, en bien ou en mal, sans qu'il l'ait décidé.
    3: Condition faite à une personne par le hasard ou les circonstances ; puissance censée la fixer.
    4: Part échue à chacun dans l'existence, souvent ressentie comme arbitraire ou injuste.
    5: Lot imposé par les événements et, par personnification, force qui le distribue. Il paraît capricieux, alors que le « destin » suit un plan irrévocable.
    6: Hasard qui décide d'une attribution. En science politique, mode de désignation qu'Athènes appliquait à la plupart des magistratures et qu'Aristote rattache à la démocratie.
    7: Du nom latin de la tablette que l'on tirait pour partager ou consulter les dieux procèdent trois valeurs, le hasard, la destinée et le maléfice.
  childExample: Pour savoir qui commence, on tire au sort.
  example: Abandonnés à leur triste sort, les naufragés dérivèrent dix jours.
  otherSenses:
    - { minLevel: 1, text: "Effet magique lancé sur quelqu'un par une fée ou un sorcier." }
    - { minLevel: 1, text: "« Tirer au sort », laisser le hasard choisir." }
  plainEtymology: Vient d'un mot latin qui désignait un petit morceau de bois tiré au hasard.
  etymology: Du latin sors, « objet servant au tirage », puis « oracle, destinée ».
  etymons: [{ dictId: latin, headword: sors, meaning: tirage au sort }]
  synonyms: [destin, destinée, lot, fortune]
  childSynonyms: [destin, hasard]
  family: [sorcier, sortilège, sorte]

- headword: sorte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Famille de choses qui se ressemblent, comme les caramels parmi les bonbons.
    2: Groupe de choses ou d'êtres qui ont des points communs.
    3: Catégorie que l'on distingue dans un ensemble d'après certains caractères.
    4: Variété reconnue par l'usage courant, sans souci de classement rigoureux.
    5: Catégorie empirique, moins technique qu'« espèce » ou « genre » ; précédé de l'article indéfini, le mot sert à nommer approximativement ce qu'on définit mal.
    6: Nom de catégorie qui, en sémantique, fonctionne aussi comme enclosure, c'est-à-dire comme marqueur rendant floue l'appartenance d'un objet à une classe.
    7: Doublet de « sort », passé du lot au rang, puis à la catégorie et à la manière ; cette dernière valeur s'est figée dans « de sorte que ».
  childExample: Quelle sorte de gâteau préfères-tu, au chocolat ou aux pommes ?
  example: Il portait une sorte de cape, à mi-chemin entre le manteau et la couverture.
  otherSenses:
    - { minLevel: 2, text: "« Une sorte de », quelque chose qui ressemble à." }
    - { minLevel: 3, text: "Manière, dans « de la sorte » ou « faire en sorte que »." }
  plainEtymology: Vient d'un mot latin qui désignait la part donnée à chacun par le hasard.
  etymology: Du latin sors, « lot », puis « condition, catégorie ».
  etymons: [{ dictId: latin, headword: sors, meaning: lot }]
  synonyms: [espèce, genre, type, variété]
  family: [assortir, assortiment, sort]

- headword: sortie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🚪
  levels:
    1: La porte ou le passage que l'on prend pour aller dehors.
    2: Endroit par où l'on quitte un lieu, ou moment où on le quitte.
    3: Action de passer à l'extérieur ; passage prévu à cet effet.
    4: Passage du dedans au dehors, souvent vécu comme une libération ou comme la fin d'une étape.
    5: Action ou moyen de quitter un lieu et, au figuré, un état. C'est le passage ordinaire, tandis que l'« issue » se cherche quand on est enfermé.
    6: Fait de quitter un lieu. En dramaturgie classique, départ d'un personnage, qui détermine un changement de scène et doit être motivé par l'action.
    7: Participe substantivé nommant l'acte de quitter un lieu ; appliqué à l'attaque des assiégés hors de leurs murs, il a donné le sens de brusque emportement verbal.
  childExample: Maman m'attend à la sortie de l'école.
  example: Quittez l'autoroute à la prochaine sortie.
  otherSenses:
    - { minLevel: 1, text: "Promenade ou visite que l'on fait hors de chez soi ou de l'école." }
    - { minLevel: 2, text: "Moment où un film, un livre ou un jeu est proposé au public." }
  plainEtymology: Vient du verbe « sortir ».
  etymology: Participe passé féminin de « sortir », employé comme nom.
  synonyms: [issue, départ]
  family: [sortir, ressortir, sortant]

- headword: sortir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aller dehors, comme quand tu quittes la classe pour la récréation.
    2: Passer de l'intérieur à l'extérieur.
    3: Quitter un lieu clos ou délimité ; cesser d'être dans un état.
    4: Franchir les limites d'un espace ou d'une situation, pour s'en libérer ou pour se montrer.
    5: Aller au-dehors ; au figuré, s'écarter d'une norme ou être issu d'un milieu. Marque le franchissement d'une limite, alors que « partir » marque l'éloignement.
    6: En sémantique, verbe de déplacement qui exprime la trajectoire vers l'extérieur sans préciser la manière, trait typique des langues romanes dans la typologie de Talmy.
    7: D'abord lié au tirage au sort, le verbe a pris, par une évolution discutée, le sens d'aller dehors et évincé l'ancien issir, dont restent « issu » et « issue ».
  childExample: Le chat gratte à la porte pour sortir dans le jardin.
  example: Le détenu doit sortir de prison le mois prochain.
  otherSenses:
    - { minLevel: 1, text: "Mettre dehors, ou tirer une chose de l'endroit où elle était rangée." }
    - { minLevel: 2, text: "Être proposé au public, en parlant d'un film ou d'un livre." }
    - { minLevel: 2, text: "« S'en sortir », venir à bout d'une difficulté." }
  plainEtymology: Vient peut-être d'un verbe latin qui veut dire « tirer au sort ».
  etymology: Généralement rattaché au latin sortiri, « tirer au sort » ; le passage au sens actuel est discuté.
  etymons: [{ dictId: latin, headword: sortiri, meaning: tirer au sort }]
  synonyms: [partir, se retirer]
  family: [sortie, ressortir, sortant]

- headword: souci
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 😟
  levels:
    1: Problème auquel tu penses beaucoup et qui t'empêche d'être tranquille.
    2: Inquiétude qui occupe l'esprit, ou chose qui la cause.
    3: État d'un esprit préoccupé par une difficulté présente ou à venir.
    4: Préoccupation persistante, qui révèle l'importance que l'on accorde à un être ou à une affaire.
    5: Préoccupation inquiète ; en bonne part, attention exigeante. Il a un objet précis, contrairement à l'« angoisse », et s'affaiblit dans la conversation en simple synonyme de « problème ».
    6: Préoccupation. En philosophie, le mot traduit la Sorge de Heidegger, structure d'une existence toujours en avant d'elle-même et engagée auprès du monde.
    7: Nom de l'inquiétude, tiré d'un doublet populaire de « solliciter » ; la poésie classique l'appliquait à la personne aimée, et Foucault l'a repris pour le soin antique de soi.
  childExample: Mamie se fait du souci quand je rentre en retard.
  example: Ses dettes lui causent tant de souci qu'il n'en dort plus.
  otherSenses:
    - { minLevel: 2, text: "Plante de jardin à fleurs jaunes ou orange." }
    - { minLevel: 3, text: "Importance que l'on attache à quelque chose, comme le détail ou la vérité." }
  plainEtymology: Vient d'un verbe latin qui veut dire « agiter, inquiéter ».
  etymology: Tiré de « soucier », du latin sollicitare, « troubler ». Le nom de la fleur a une autre origine, un mot latin signifiant « qui suit le soleil ».
  etymons: [{ dictId: latin, headword: sollicitare, meaning: troubler }]
  synonyms: [inquiétude, préoccupation, tracas]
  childSynonyms: [ennui, problème]
  family: [soucieux, soucier, insouciant]

- headword: souffrir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avoir très mal, dans son corps ou dans son cœur.
    2: Ressentir une douleur ou un grand chagrin.
    3: Éprouver une douleur physique ou morale ; être atteint d'un mal.
    4: Subir un mal qui dure et qui atteint la personne tout entière.
    5: Éprouver de la douleur ; pour une chose, subir un dommage. Dit l'atteinte ressentie, là où « endurer » souligne la résistance qu'on lui oppose.
    6: En éthique clinique, être atteint dans son intégrité de personne, expérience que l'on distingue de la douleur localisée et que les antalgiques ne suffisent pas à lever.
    7: D'abord « supporter », puis « permettre », le verbe a pris le sens d'avoir mal à l'ancien douloir ; la construction transitive garde la valeur première.
  childExample: Ma dent cariée me fait beaucoup souffrir.
  example: Grâce à la morphine, le blessé a cessé de souffrir.
  otherSenses:
    - { minLevel: 3, text: "Être abîmé par quelque chose, comme une plante par le gel." }
    - { minLevel: 4, register: formal, text: "Tolérer, admettre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « supporter ».
  etymology: D'une forme populaire du latin sufferre, « supporter », de sub, « sous », et ferre, « porter ».
  etymons: [{ dictId: latin, headword: sufferre, meaning: supporter }, { dictId: latin, headword: ferre, meaning: porter }]
  synonyms: [avoir mal, pâtir, endurer]
  childSynonyms: [avoir mal]
  family: [souffrance, souffrant, souffre-douleur]

- headword: souhaiter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avoir envie qu'une chose arrive, comme quand tu fais un vœu.
    2: Désirer quelque chose pour soi ou pour quelqu'un d'autre.
    3: Désirer qu'un événement se réalise ; exprimer ce vœu à quelqu'un.
    4: Former un désir dont la réalisation ne dépend pas que de soi ; sert aussi à demander poliment.
    5: Appeler de ses vœux. N'implique ni la résolution de « vouloir » ni la confiance d'« espérer », et peut donc porter sur l'impossible.
    6: En pragmatique, exprimer un désir en faveur de quelqu'un ; à la première personne du présent, le verbe est performatif, puisque le dire accomplit le vœu.
    7: Verbe du désir bâti, pense-t-on, sur un radical germanique de la promesse ; il a suivi la même pente que « vœu », de l'engagement à la simple aspiration.
  childExample: J'appelle papi pour lui souhaiter un bon anniversaire.
  example: Le maire est venu souhaiter la bienvenue aux nouveaux habitants.
  plainEtymology: Vient d'un très vieux mot qui voulait dire « promettre un peu ».
  etymology: De l'ancien français sohaidier, probablement formé du latin subtus, « dessous », et d'un verbe francique signifiant « promettre ».
  etymons: [{ dictId: latin, headword: subtus, meaning: dessous }]
  synonyms: [désirer, espérer, vouloir]
  family: [souhait, souhaitable]

- headword: source
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Endroit où l'eau sort de la terre et commence un petit ruisseau.
    2: Eau qui sort naturellement du sol.
    3: Point où une eau souterraine arrive à la surface et peut donner naissance à un cours d'eau.
    4: Eau vive qui jaillit du sol, image de pureté et de commencement.
    5: Émergence d'une eau ; au figuré, ce dont une chose découle. Elle continue d'alimenter ce qu'elle produit, alors que l'« origine » n'en marque que le début.
    6: En hydrogéologie, exutoire naturel d'une nappe, souvent situé au contact d'une couche imperméable ; son débit peut être pérenne ou intermittent.
    7: Ancien participe de « sourdre », le mot a remplacé « fontaine » pour l'eau naturelle ; les humanistes ont fait de cette image le mot d'ordre du retour aux textes originaux.
  childExample: Cette rivière prend sa source dans la montagne.
  example: Une source d'eau chaude jaillit au pied du volcan.
  otherSenses:
    - { minLevel: 2, text: "Ce qui produit ou cause quelque chose, comme la lumière ou la joie." }
    - { minLevel: 3, text: "Document ou personne d'où provient une information." }
  plainEtymology: Vient d'un verbe latin qui veut dire « se lever, surgir ».
  etymology: Ancien participe passé féminin de « sourdre », du latin surgere, « s'élever ».
  etymons: [{ dictId: latin, headword: surgere, meaning: s'élever }]
  synonyms: [fontaine, point d'eau]
  family: [sourcier, ressource, sourdre]

- headword: sourire
  partOfSpeech: verb
  minLevel: 1
  emoji: 😊
  levels:
    1: Relever les coins de la bouche pour montrer qu'on est content.
    2: Montrer sa joie ou sa gentillesse par un mouvement des lèvres, sans bruit.
    3: Prendre une expression aimable ou amusée par un léger mouvement de la bouche et des yeux.
    4: Éclairer son visage d'une expression discrète, qui peut dire la tendresse aussi bien que l'ironie.
    5: Esquisser une expression de plaisir ; au figuré, être favorable, en parlant de la chance. Silencieux et maîtrisable, le geste s'oppose en cela à « rire ».
    6: En psychologie des émotions, relever les commissures par l'action du grand zygomatique ; l'expression dite de Duchenne y ajoute la contraction du muscle entourant les yeux.
    7: Proprement « rire en dessous », donc à demi ; le latin et le français en font un rire atténué, là où l'anglais emploie deux verbes sans parenté.
  childExample: Le photographe nous demande de sourire pour la photo de classe.
  example: Sans aller jusqu'à rire, le juge ne put s'empêcher de sourire.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Mouvement de la bouche qui montre que l'on est content." }
    - { minLevel: 3, text: "Être favorable ou agréable à quelqu'un." }
  plainEtymology: Vient d'un verbe latin qui veut dire « rire un peu ».
  etymology: Du latin subridere, formé de sub, qui marque l'atténuation, et de ridere, « rire ».
  etymons: [{ dictId: latin, headword: subridere, meaning: sourire }, { dictId: latin, headword: ridere, meaning: rire }]
  family: [souriant, rire]

- headword: soutenir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Tenir quelqu'un ou quelque chose pour l'empêcher de tomber.
    2: Porter par-dessous ou servir d'appui.
    3: Maintenir en place en recevant tout ou partie du poids.
    4: Fournir l'appui qui empêche de fléchir, qu'il soit matériel ou moral.
    5: Empêcher de tomber ; au figuré, aider une personne ou défendre une idée. Suppose un concours actif, quand « supporter » dit surtout la charge subie.
    6: En construction, reprendre une charge ou une poussée et la transmettre aux fondations, comme le font un pilier sous une voûte ou un mur contre des terres.
    7: Tenir par-dessous ; de la résistance à un assaut, le verbe est passé à la défense d'une thèse dans la dispute universitaire, dont la soutenance est l'héritière.
  childExample: Il faut de grosses poutres pour soutenir le toit.
  example: Deux infirmiers durent soutenir le blessé, dont les jambes se dérobaient.
  otherSenses:
    - { minLevel: 2, text: "Aider, encourager quelqu'un ou prendre son parti." }
    - { minLevel: 3, text: "Affirmer avec force, défendre une opinion." }
    - { minLevel: 3, text: "Faire durer sans faiblir un effort, un rythme, l'attention." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tenir par-dessous ».
  etymology: Du latin sustinere, « tenir par-dessous », composé de tenere, « tenir ».
  etymons: [{ dictId: latin, headword: sustinere, meaning: tenir par-dessous }, { dictId: latin, headword: tenere, meaning: tenir }]
  synonyms: [porter, maintenir, étayer]
  family: [soutien, soutenance, insoutenable, tenir]

- headword: souvenir
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Moment passé qui reste dans ta tête, comme ton dernier anniversaire.
    2: Ce que l'on garde en mémoire d'un moment, d'un lieu ou d'une personne.
    3: Image ou impression du passé que la mémoire conserve et qui revient à l'esprit.
    4: Présence intérieure d'un moment révolu, colorée par l'émotion et transformée par le temps.
    5: Trace consciente d'une expérience ; par métonymie, objet qui la ravive. C'est un contenu particulier, la « mémoire » étant la faculté et la « réminiscence » un retour indistinct.
    6: En psychologie cognitive, représentation d'un épisode vécu, encodée puis consolidée, et reconstruite à chaque rappel, ce qui la rend sensible à la suggestion.
    7: Infinitif substantivé d'un verbe d'abord impersonnel, « il me souvient », où le passé vient de lui-même à l'esprit ; le tour pronominal, plus tardif, en a fait un acte du sujet.
  childExample: Mon plus beau souvenir de vacances, c'est le jour où j'ai vu des dauphins.
  example: Je ne garde qu'un vague souvenir de la maison de mon enfance.
  otherSenses:
    - { partOfSpeech: verb, minLevel: 1, text: "« Se souvenir », garder ou retrouver quelque chose dans sa mémoire, ne pas l'avoir oublié." }
    - { minLevel: 1, text: "Objet que l'on garde pour penser à un voyage ou à une personne." }
  plainEtymology: Vient d'un verbe latin qui veut dire « venir à l'esprit ».
  etymology: Emploi comme nom du verbe, issu du latin subvenire, « venir en aide », puis « venir à l'esprit ».
  etymons: [{ dictId: latin, headword: subvenire, meaning: venir à l'esprit }]
  synonyms: [réminiscence, mémoire]
  family: [souvenance, venir]

- headword: spécial
  partOfSpeech: adjective
  minLevel: 1
  forms: [spéciale, spéciaux]
  levels:
    1: Fait exprès pour une seule chose, comme un stylo pour écrire sur le tissu.
    2: Qui est prévu pour une personne, une chose ou une occasion précise.
    3: Propre à une catégorie ou à un usage déterminé, par opposition à général.
    4: Qui échappe au régime commun par sa destination, et paraît de ce fait privilégié ou étrange.
    5: Réservé à une espèce de choses ; par euphémisme, bizarre. Évoque une destination, alors que « spécifique » désigne ce qui tient à la nature propre.
    6: En droit, qualifie la règle limitée à une catégorie de cas, qui l'emporte dans son domaine sur la règle générale.
    7: Terme de logique désignant ce qui relève de l'espèce, comme « général » ce qui relève du genre ; l'usage l'a fait glisser du particulier à l'exceptionnel.
  childExample: Pour écrire sur le verre, il faut un feutre spécial.
  example: Notre envoyé spécial se trouve sur les lieux du séisme.
  otherSenses:
    - { minLevel: 2, text: "Qui sort de l'ordinaire ou qui est un peu bizarre." }
  plainEtymology: Vient d'un mot latin qui veut dire « espèce, sorte ».
  etymology: Du latin specialis, « particulier », dérivé de species, « aspect, espèce ».
  etymons: [{ dictId: latin, headword: specialis, meaning: particulier }, { dictId: latin, headword: species, meaning: espèce }]
  synonyms: [particulier, spécifique]
  family: [spécialement, spécialiste, spécialité, spécialiser]

- headword: spectacle
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎪
  levels:
    1: Ce que des artistes montrent au public, comme du cirque ou des marionnettes.
    2: Pièce, danse ou numéro que l'on présente devant un public.
    3: Représentation donnée par des artistes pour divertir ou émouvoir une assistance.
    4: Représentation conçue pour frapper le regard, parfois soupçonnée de préférer l'effet à la profondeur.
    5: Divertissement offert à un public et, plus largement, tout ce qui retient les yeux. Désigne la production entière, dont chaque séance est une « représentation ».
    6: En poétique, dimension visible de l'œuvre jouée ; Aristote la compte parmi les six parties de la tragédie, mais la juge la plus étrangère à l'art du poète.
    7: Ce qui est offert au regard ; condamné par Tertullien puis par Rousseau, il devient chez Debord le nom d'un rapport social médiatisé par les images.
  childExample: Nous avons applaudi à la fin du spectacle de marionnettes.
  example: Les intermittents du spectacle manifestent devant l'opéra.
  otherSenses:
    - { minLevel: 2, text: "Ce que l'on a sous les yeux et qui impressionne." }
  plainEtymology: Vient d'un verbe latin qui veut dire « regarder ».
  etymology: Du latin spectaculum, dérivé de spectare, « regarder ».
  etymons: [{ dictId: latin, headword: spectaculum, meaning: spectacle }, { dictId: latin, headword: spectare, meaning: regarder }]
  synonyms: [représentation, divertissement]
  family: [spectateur, spectaculaire, téléspectateur]

- headword: stupide
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Très bête, comme l'idée de scier la branche où l'on est assis.
    2: Qui manque tout à fait d'intelligence ou de bon sens.
    3: Qui fait preuve d'une absence complète de réflexion ou de jugement.
    4: D'un esprit lourd et comme inerte ; blessant pour une personne, le mot dit l'absurdité d'un acte.
    5: Dénué d'intelligence ; d'un accident, absurde et évitable. Suggère un esprit engourdi, tandis que le « sot » juge de travers avec assurance.
    6: Privé de jugement. Dans l'ancienne médecine aliéniste, qualifiait le malade figé dont l'activité mentale paraissait suspendue, état que l'on nomme aujourd'hui stupeur.
    7: D'abord « frappé de stupeur », sens encore vivant chez Corneille, l'adjectif est passé de la paralysie momentanée de l'esprit à son insuffisance permanente.
  childExample: C'est stupide d'arroser le jardin pendant qu'il pleut !
  example: Il s'est cassé la jambe à cause d'un pari stupide.
  plainEtymology: Vient d'un mot latin qui veut dire « figé de surprise ».
  etymology: Du latin stupidus, « interdit, hébété », de stupere, « rester figé ».
  etymons: [{ dictId: latin, headword: stupidus, meaning: hébété }, { dictId: latin, headword: stupere, meaning: rester figé }]
  synonyms: [bête, idiot, sot, absurde]
  family: [stupidité, stupidement, stupeur]

- headword: succès
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏆
  levels:
    1: Quand tu réussis ce que tu voulais faire, comme gagner une course.
    2: Bon résultat obtenu dans ce que l'on a entrepris.
    3: Issue heureuse d'une action, d'une épreuve ou d'un projet.
    4: Résultat favorable, souvent consacré par l'approbation d'autrui et pas toujours proportionné au mérite.
    5: Heureuse issue ; par extension, faveur du public. Plus ponctuel que la « réussite », il ne suppose pas d'adversaire, contrairement à la « victoire ».
    6: Issue favorable. En probabilités, celle des deux issues d'une épreuve de Bernoulli que l'on convient de compter, qu'elle soit souhaitable ou non.
    7: Le mot désignait encore à l'âge classique toute issue, bonne ou mauvaise, ce qui succède à l'action ; il s'est fixé en bonne part, comme « chance ».
  childExample: Léa a passé son test de natation avec succès.
  example: Après dix échecs, ses efforts furent enfin couronnés de succès.
  otherSenses:
    - { minLevel: 2, text: "Fait de plaire à beaucoup de monde ; chanson, film ou livre qui plaît ainsi." }
  plainEtymology: Vient d'un verbe latin qui veut dire « avancer, arriver au bout ».
  etymology: Du latin successus, « avancée, réussite », de succedere, « venir à la suite, aboutir ».
  etymons: [{ dictId: latin, headword: successus, meaning: réussite }, { dictId: latin, headword: succedere, meaning: venir à la suite }]
  synonyms: [réussite, victoire, triomphe]
  family: [insuccès, succéder]

- headword: suffire
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Être assez, comme quatre parts de gâteau pour quatre enfants.
    2: Être en assez grande quantité pour ce que l'on veut faire.
    3: Avoir la quantité ou la qualité nécessaire, sans qu'il faille rien ajouter.
    4: Répondre exactement à un besoin, avec une nuance de contentement ou de strict minimum.
    5: Atteindre la mesure requise ; pour une personne, faire face seule à une tâche. Indique un seuil, là où « combler » suggère la plénitude.
    6: En logique, garantir à soi seul une conséquence ; la formule « il faut et il suffit » joint cette condition à la condition nécessaire pour énoncer une équivalence.
    7: Être assez. Réfléchi, le verbe traduit l'idéal antique d'autarcie ; son dérivé « suffisance » est passé de la capacité à la vanité de qui croit ne manquer de rien.
  childExample: Une seule pizza ne va pas suffire pour dix enfants.
  example: En été, une étincelle peut suffire à embraser la garrigue.
  otherSenses:
    - { minLevel: 1, text: "« Ça suffit ! » se dit pour demander d'arrêter." }
  plainEtymology: Vient d'un verbe latin qui veut dire « fournir assez ».
  etymology: Du latin sufficere, « fournir, être assez », de sub, « sous », et facere, « faire ».
  etymons: [{ dictId: latin, headword: sufficere, meaning: être assez }]
  family: [suffisant, suffisamment, insuffisant, suffisance]

- headword: suggérer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Donner une idée sans forcer, en disant par exemple « et si on jouait dehors ? ».
    2: Proposer une idée à quelqu'un en le laissant libre de choisir.
    3: Faire naître une idée ou un projet dans l'esprit de quelqu'un.
    4: Amener à une pensée sans l'imposer ni toujours la formuler, par tact ou par habileté.
    5: Proposer discrètement ; pour une chose, évoquer. Moins directif que « conseiller », le verbe n'a pas la malveillance d'« insinuer ».
    6: Dans la poétique symboliste, faire deviner un objet par allusion plutôt que le nommer, ce dont Mallarmé fait le ressort du plaisir poétique.
    7: Proprement « porter par-dessous », longtemps dit des inspirations mauvaises ; le verbe s'est adouci en formule de politesse, tandis que l'hypnose s'emparait du nom « suggestion ».
  childExample: Si tu n'as pas d'idée, je peux te suggérer un jeu.
  example: Sans rien vous imposer, puis-je vous suggérer de reporter la réunion ?
  otherSenses:
    - { minLevel: 3, text: "Faire penser à quelque chose sans le montrer ni le dire." }
  plainEtymology: Vient d'un verbe latin qui veut dire « glisser par-dessous ».
  etymology: Du latin suggerere, « mettre dessous, fournir », de sub, « sous », et gerere, « porter ».
  etymons: [{ dictId: latin, headword: suggerere, meaning: mettre dessous }, { dictId: latin, headword: gerere, meaning: porter }]
  synonyms: [proposer, conseiller, souffler]
  family: [suggestion, suggestif]

- headword: suite
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce qui vient après, comme le reste de l'histoire quand tu tournes la page.
    2: Ce qui vient après le début et le continue.
    3: Partie qui prolonge un récit, une action ou un événement déjà commencé.
    4: Prolongement attendu de ce qui précède, lié à lui par le temps ou par la logique.
    5: Ce qui vient après ; par extension, cohérence des idées. Elle peut n'être que chronologique, alors que la « conséquence » implique une cause.
    6: Enchaînement de termes successifs. En mathématiques, famille d'éléments indexée par les entiers naturels, définie par une formule explicite ou par récurrence.
    7: D'abord action de suivre ou de poursuivre, le mot a désigné ceux qui escortent, puis ce qui succède ; la musique baroque en a fait un enchaînement de danses.
  childExample: Demain, je te lirai la suite de l'histoire.
  example: Le roman a tant plu que l'éditeur réclame une suite.
  otherSenses:
    - { minLevel: 1, text: "« Tout de suite », sans attendre." }
    - { minLevel: 2, text: "Ensemble de choses ou de nombres placés les uns après les autres." }
    - { minLevel: 3, text: "Conséquence d'un événement." }
    - { minLevel: 3, text: "Personnes qui accompagnent un haut personnage." }
    - { minLevel: 3, text: "Appartement de plusieurs pièces dans un hôtel." }
  plainEtymology: Vient du verbe « suivre ».
  etymology: Ancien participe féminin de « suivre », qui remonte au latin sequi.
  etymons: [{ dictId: latin, headword: sequi, meaning: suivre }]
  synonyms: [continuation, prolongement]
  family: [suivre, ensuite, poursuite]

- headword: suivre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Marcher derrière quelqu'un, comme les canetons derrière leur mère.
    2: Avancer derrière quelqu'un en prenant le même chemin.
    3: Aller derrière un être en mouvement ; venir après dans un ordre ou dans le temps.
    4: Régler sa marche sur celle d'un autre, par confiance, par docilité ou pour l'épier.
    5: Aller derrière ; au figuré, se conformer à un modèle ou accompagner par la pensée. N'implique pas, comme « poursuivre », la volonté d'atteindre.
    6: Accompagner dans un parcours. En médecine et en épidémiologie, observer un patient ou une cohorte à intervalles réguliers pour en connaître l'évolution.
    7: Venir derrière. Le latin sequi unissait déjà marche, obéissance et déduction, trois valeurs que se partagent ses descendants « suite », « secte » et « conséquence ».
  childExample: Les canetons se mettent en file pour suivre leur mère.
  example: Veuillez me suivre, je vais vous montrer votre chambre.
  otherSenses:
    - { minLevel: 1, text: "Avancer le long d'un chemin ou d'une rivière." }
    - { minLevel: 2, text: "Faire ce qu'indique un conseil, une règle ou une recette." }
    - { minLevel: 2, text: "Écouter ou regarder avec attention, et comprendre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « venir derrière ».
  etymology: D'une forme populaire du latin sequi, de même sens.
  etymons: [{ dictId: latin, headword: sequi, meaning: suivre }]
  synonyms: [accompagner, talonner, filer]
  family: [suite, suivant, poursuivre, suivi]

- headword: sujet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [sujette]
  levels:
    1: Ce dont on parle, par exemple les dinosaures dans un livre sur les dinosaures.
    2: Ce dont il est question dans une conversation, un texte ou un devoir.
    3: Matière sur laquelle porte une réflexion, une discussion ou une œuvre.
    4: Matière que l'on se propose de traiter, distincte de la manière dont on la traite.
    5: Ce sur quoi porte un discours ; par extension, motif d'un sentiment. Plus délimité que le « thème », qui peut traverser des œuvres très diverses.
    6: En logique classique, ce dont on affirme ou nie quelque chose dans une proposition, par opposition au prédicat qui lui est attribué.
    7: Ce qui est « placé dessous », support des attributs et matière du discours dans la tradition aristotélicienne ; la philosophie moderne en a fait la conscience, face à l'objet.
  childExample: Les volcans sont le sujet de mon exposé.
  example: Gêné par la question, il s'empressa de changer de sujet.
  otherSenses:
    - { minLevel: 1, text: "Dans une phrase, mot ou groupe de mots avec lequel le verbe s'accorde." }
    - { minLevel: 2, text: "Personne soumise à l'autorité d'un roi." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Exposé à un mal ou à un inconvénient, comme le vertige." }
    - { minLevel: 4, text: "En philosophie, l'être qui pense et qui agit." }
  plainEtymology: Vient d'un mot latin qui veut dire « placé dessous ».
  etymology: Du latin subjectus, « placé dessous, soumis », participe de subjicere, « mettre sous ».
  etymons: [{ dictId: latin, headword: subjectus, meaning: placé dessous }]
  synonyms: [thème, question, matière]
  family: [assujettir, sujétion, subjectif]

- headword: super
  partOfSpeech: adjective
  register: familiar
  minLevel: 1
  emoji: 👍
  levels:
    1: Vraiment très bien, comme une journée où tu t'es beaucoup amusé.
    2: Qui plaît énormément.
    3: Excellent, formidable, dans la langue de tous les jours ; le mot est invariable.
    4: Marque une approbation enthousiaste et spontanée, que l'intonation peut retourner en ironie.
    5: Remarquable, dans la conversation. Exprime le plaisir de celui qui parle plutôt qu'une qualité évaluée, à la différence d'« excellent ».
    6: Terme d'éloge qui illustre en morphologie l'autonomisation d'un préfixe, devenu adjectif invariable, adverbe d'intensité et interjection.
    7: Préposition latine signifiant « au-dessus », devenue préfixe intensif à la faveur de la publicité et de l'anglais, puis mot d'éloge indépendant au XXe siècle.
  childExample: On va à la piscine ? C'est super !
  example: Merci pour l'invitation, on a passé un super week-end.
  otherSenses:
    - { partOfSpeech: adverb, minLevel: 1, text: "Très, comme dans « super grand »." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Essence de qualité supérieure." }
  plainEtymology: Vient d'un mot latin qui veut dire « au-dessus ».
  etymology: Emploi autonome du préfixe tiré du latin super, « au-dessus ».
  etymons: [{ dictId: latin, headword: super, meaning: au-dessus }]
  synonyms: [génial, formidable, chouette]
  family: [supérieur, superbe]

- headword: superbe
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Très, très beau, comme un grand feu d'artifice.
    2: Si beau qu'on ne peut que l'admirer.
    3: D'une beauté éclatante ou d'une qualité remarquable.
    4: Dont la beauté en impose, avec une idée d'ampleur, de vigueur ou de fierté.
    5: D'un éclat imposant ; par extension, parfaitement réussi. Force l'admiration, là où « joli » se contente de plaire et « ravissant » de charmer.
    6: Magnifique. En philologie, faux ami des textes classiques, où il qualifie souvent un vainqueur orgueilleux ou un cœur rebelle à l'amour, tel l'Hippolyte de Racine.
    7: Du blâme à l'éloge, l'adjectif est passé de l'orgueil, qui valut son surnom au dernier Tarquin, au faste puis à la beauté ; le nom féminin garde le sens premier.
  childExample: Le paon ouvre sa queue, il est superbe !
  example: Du sommet, on jouit d'une vue superbe sur les Alpes.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, register: formal, minLevel: 4, text: "Assurance orgueilleuse qui se lit dans le maintien." }
  plainEtymology: Vient d'un mot latin qui veut dire « très fier ».
  etymology: Du latin superbus, « orgueilleux, magnifique », formé sur super, « au-dessus ».
  etymons: [{ dictId: latin, headword: superbus, meaning: orgueilleux }]
  synonyms: [magnifique, splendide, admirable]
  family: [superbement]

- headword: supplier
  partOfSpeech: verb
  minLevel: 2
  emoji: 🙏
  levels:
    1: Demander très fort, en répétant « s'il te plaît » les mains jointes.
    2: Demander quelque chose en insistant beaucoup, de tout son cœur.
    3: Prier quelqu'un avec insistance et humilité.
    4: Adresser une demande pressante à celui dont on dépend, en faisant appel à sa pitié.
    5: Demander en position de faiblesse ; par hyperbole, prier instamment. Insiste sur l'abaissement, quand « implorer » évoque les larmes et « adjurer » la solennité.
    6: Demander grâce ou protection. Dans la Grèce ancienne, c'est un rite placé sous la garde de Zeus, accompli en touchant un autel ou les genoux du puissant.
    7: Prier humblement, d'un verbe latin évoquant la prosternation ; « supplice » appartient à la même famille, l'offrande qui apaise les dieux étant devenue le châtiment du coupable.
  childExample: Zoé a beau supplier ses parents à genoux, elle n'aura pas de chiot.
  example: Elle se jeta aux pieds du roi pour le supplier d'épargner son fils.
  plainEtymology: Vient d'un verbe latin qui veut dire « prier à genoux ».
  etymology: Du latin supplicare, « prier humblement », de supplex, « qui se prosterne ».
  etymons: [{ dictId: latin, headword: supplicare, meaning: prier humblement }, { dictId: latin, headword: supplex, meaning: suppliant }]
  synonyms: [implorer, prier, conjurer]
  childSynonyms: [prier]
  family: [supplication, suppliant, supplique]

- headword: supporter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Tenir bon quand c'est désagréable, comme pendant une piqûre.
    2: Accepter une chose pénible sans craquer ni se fâcher.
    3: Subir une épreuve, une gêne ou la présence de quelqu'un sans faiblir.
    4: Prendre sur soi ce qui pèse, par courage, par patience ou par résignation.
    5: Au propre, porter une charge ; au figuré, endurer. On le fait souvent faute de choix, alors que « tolérer » suppose le pouvoir d'interdire.
    6: Subir le poids de quelque chose. En économie fiscale, assumer la charge réelle d'un impôt, qui ne retombe pas toujours sur celui qui le verse.
    7: Le latin classique disait par ce verbe le transport, et le latin chrétien la patience envers autrui ; le sens sportif d'encourager, souvent critiqué, est revenu par l'anglais.
  childExample: Sa fourrure aide l'ours blanc à supporter le froid.
  example: Je ne peux plus supporter le vacarme de ce chantier.
  otherSenses:
    - { minLevel: 2, text: "Porter le poids de quelque chose." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Personne qui encourage une équipe ou un sportif." }
  plainEtymology: Vient de mots latins qui veulent dire « porter par-dessous ».
  etymology: Du latin supportare, « apporter », puis « endurer », composé de portare, « porter ». Le nom est emprunté à l'anglais.
  etymons: [{ dictId: latin, headword: supportare, meaning: apporter }, { dictId: latin, headword: portare, meaning: porter }]
  synonyms: [endurer, tolérer, subir]
  childSynonyms: [accepter]
  family: [support, supportable, insupportable, porter]

- headword: supposer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Penser sans être sûr, comme croire malade un ami qui est absent.
    2: Penser qu'une chose est sans doute vraie, sans en avoir la preuve.
    3: Admettre comme probable, ou poser comme point de départ d'un raisonnement.
    4: Tenir provisoirement pour vrai, en acceptant d'être démenti par les faits.
    5: Admettre par hypothèse ; pour une chose, exiger comme condition. N'engage pas forcément la croyance, alors que « présumer » s'appuie sur des indices.
    6: En mathématiques, prendre une proposition pour hypothèse afin d'en tirer les conséquences, quitte à la réfuter si elles se contredisent, comme dans le raisonnement par l'absurde.
    7: Poser dessous, comme base, sur le même modèle que le grec « hypothèse » ; le verbe a aussi signifié substituer frauduleusement, d'où l'expression « nom supposé ».
  childExample: Je n'ai pas vu qui a mangé le jambon, je peux seulement supposer que c'est le chat.
  example: À supposer que le train soit à l'heure, nous arriverons pour midi.
  otherSenses:
    - { minLevel: 3, text: "Avoir pour condition nécessaire." }
  plainEtymology: Vient d'un verbe latin qui veut dire « poser dessous ».
  etymology: Adaptation, d'après « poser », du latin supponere, « mettre dessous ».
  etymons: [{ dictId: latin, headword: supponere, meaning: mettre dessous }]
  synonyms: [présumer, imaginer, conjecturer]
  childSynonyms: [penser, imaginer]
  family: [supposition, présupposer, poser]

- headword: sûr
  partOfSpeech: adjective
  minLevel: 1
  forms: [sûre]
  levels:
    1: Qui sait qu'il ne se trompe pas, comme toi quand tu dis ton prénom.
    2: Qui n'a aucun doute sur quelque chose.
    3: Convaincu de la vérité d'un fait ; se dit aussi du fait dont on ne peut douter.
    4: Qui tient une chose pour acquise, avec une confiance tranquille, parfois excessive.
    5: Exempt de doute ou de risque. Repose plutôt sur la confiance et l'expérience, tandis que « certain » renvoie davantage à l'évidence ou à la preuve.
    6: À quoi l'on peut se fier. En ingénierie, qualifie un système dont le risque est ramené à un niveau jugé acceptable, sans jamais être nul.
    7: Du latin « sans souci », l'adjectif a tiré l'absence de danger puis de doute ; son accent circonflexe rappelle la voyelle disparue de l'ancien français seür.
  childExample: Es-tu bien sûr d'avoir fermé la porte ?
  example: J'en suis sûr et certain, je l'ai vu de mes propres yeux.
  otherSenses:
    - { minLevel: 1, text: "Où il n'y a pas de danger." }
    - { minLevel: 1, text: "« Bien sûr », oui, évidemment." }
    - { minLevel: 2, text: "À qui ou à quoi l'on peut faire confiance." }
  plainEtymology: Vient d'un mot latin qui veut dire « sans inquiétude ».
  etymology: Du latin securus, « sans inquiétude », formé sur cura, « souci ».
  etymons: [{ dictId: latin, headword: securus, meaning: sans inquiétude }, { dictId: latin, headword: cura, meaning: souci }]
  synonyms: [certain, convaincu, persuadé]
  family: [sûrement, sûreté, assurer, rassurer]

- headword: surprendre
  partOfSpeech: verb
  minLevel: 1
  emoji: 😲
  levels:
    1: Étonner quelqu'un, par exemple en sortant tout à coup de ta cachette.
    2: Étonner par quelque chose que l'on n'attendait pas.
    3: Frapper l'esprit en se produisant ou en agissant contre toute attente.
    4: Déjouer les prévisions de quelqu'un et le laisser un instant sans réaction, ravi ou troublé.
    5: Prendre à l'improviste, d'où frapper par l'inattendu. L'effet tient à la soudaineté, alors qu'une chose connue peut encore « étonner ».
    6: En stratégie, agir à un moment, en un lieu ou d'une manière que l'adversaire n'a pas prévus, pour le priver du temps de réagir.
    7: D'abord saisir à l'improviste, et dans la langue classique abuser par ruse, le verbe s'est déplacé de la capture vers l'émotion de celui qui est pris.
  childExample: Je me cache derrière la porte pour surprendre papa.
  example: Au risque de vous surprendre, ce grand cuisinier déteste le fromage.
  otherSenses:
    - { minLevel: 2, text: "Découvrir quelqu'un en train de faire ce qu'il voulait cacher." }
    - { minLevel: 2, text: "Arriver sur quelqu'un à l'improviste, comme un orage." }
  plainEtymology: Est formé de « sur » et de « prendre ».
  etymology: Composé du préfixe sur- et de « prendre », du latin prehendere, « saisir ».
  etymons: [{ dictId: latin, headword: prehendere, meaning: saisir }]
  synonyms: [étonner, stupéfier, déconcerter]
  childSynonyms: [étonner]
  family: [surprise, surprenant, prendre]

- headword: surprise
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 😮
  levels:
    1: Ce que tu ressens quand arrive une chose que tu n'attendais pas du tout.
    2: Étonnement causé par quelque chose d'inattendu.
    3: Émotion provoquée par un événement imprévu ; cet événement lui-même.
    4: Bref saisissement devant l'imprévu, qui se change aussitôt en joie, en peur ou en déception.
    5: Réaction à l'inattendu et, par métonymie, plaisir préparé en cachette. Plus fugitive que l'« étonnement », elle ne paralyse pas comme la « stupeur ».
    6: En psychologie, réaction très brève à une attente démentie, qui réoriente l'attention ; Ekman la range parmi les émotions de base.
    7: D'abord taxe extraordinaire, puis attaque imprévue, le mot en vient à nommer l'émotion de l'inattendu ; chez Marivaux, celle de l'amour est encore une prise du cœur.
  childExample: Ferme les yeux, j'ai une surprise pour toi !
  example: À la surprise générale, le dernier du classement a battu le champion.
  otherSenses:
    - { minLevel: 1, text: "Cadeau ou plaisir que l'on prépare en cachette pour quelqu'un." }
  plainEtymology: Vient du verbe « surprendre ».
  etymology: Participe passé féminin de « surprendre », qui remonte au latin prehendere, « saisir ».
  etymons: [{ dictId: latin, headword: prehendere, meaning: saisir }]
  synonyms: [étonnement, stupéfaction]
  family: [surprendre, surprenant]

- headword: surveiller
  partOfSpeech: verb
  minLevel: 1
  emoji: 👀
  levels:
    1: Bien regarder pour que tout se passe bien, comme la maîtresse dans la cour.
    2: Garder un œil sur quelqu'un ou quelque chose pour éviter un problème.
    3: Observer avec une attention continue afin de protéger ou de contrôler.
    4: Tenir sous son regard en étant prêt à intervenir, par sollicitude ou par méfiance.
    5: Observer pour prévenir un écart, y compris dans son propre langage. Implique un contrôle, tandis que « veiller sur » ne dit que la protection.
    6: Observer en continu. En santé publique, recueillir et analyser systématiquement des données pour détecter une épidémie et déclencher l'alerte.
    7: Veiller d'en haut ; le verbe est attaché depuis Foucault à l'analyse du pouvoir disciplinaire, où se savoir visible suffit à rendre docile.
  childExample: Le maître-nageur est là pour surveiller la baignade.
  example: Des caméras permettent de surveiller l'entrepôt jour et nuit.
  otherSenses:
    - { minLevel: 2, text: "Faire attention à son langage, à sa santé ou à ses dépenses." }
  plainEtymology: Est formé de « sur » et de « veiller », rester éveillé.
  etymology: Composé du préfixe sur- et de « veiller », du latin vigilare, « être éveillé ».
  etymons: [{ dictId: latin, headword: vigilare, meaning: être éveillé }]
  synonyms: [garder, observer, contrôler]
  family: [surveillance, surveillant, veiller]

- headword: survivre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Rester en vie après un grand danger, comme un marin dont le bateau a coulé.
    2: Échapper à la mort malgré un accident ou des conditions très dures.
    3: Demeurer en vie après un événement meurtrier ou après la mort de quelqu'un.
    4: Se maintenir en vie malgré l'épreuve, parfois dans une existence réduite au strict nécessaire.
    5: Rester en vie ; au figuré, durer au-delà de son auteur ou de son temps. Suppose un péril traversé, que « subsister » n'implique pas.
    6: En biologie évolutive, rester vivant d'un stade au suivant, ce qui ne compte pour la sélection que dans la mesure où les gènes en sont mieux transmis.
    7: D'abord vivre plus longtemps qu'un autre, notion capitale du droit successoral, le verbe en est venu à dire aussi un moindre degré de vie, à rebours de son préfixe.
  childExample: Sans eau, personne ne peut survivre dans le désert.
  example: Les naufragés ont mangé des racines pour survivre jusqu'à l'arrivée des secours.
  otherSenses:
    - { minLevel: 3, text: "Continuer d'exister, en parlant d'une coutume, d'une œuvre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « vivre au-delà ».
  etymology: Formé de sur- et de « vivre », comme le latin supervivere, composé de vivere, « vivre ».
  etymons: [{ dictId: latin, headword: supervivere, meaning: survivre }, { dictId: latin, headword: vivere, meaning: vivre }]
  synonyms: [réchapper, subsister]
  childSynonyms: [s'en sortir]
  family: [survie, survivant, survivance, vivre]

- headword: suspect
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [suspecte]
  levels:
    1: Personne que la police interroge parce que c'est peut-être elle qui a volé.
    2: Personne que l'on croit peut-être coupable, sans en être sûr.
    3: Individu sur qui pèsent des soupçons au cours d'une enquête.
    4: Personne que des indices désignent sans la confondre, et qui reste présumée innocente.
    5: Celui que l'on soupçonne. Il n'est encore que l'objet d'une hypothèse, alors que l'« accusé » est formellement traduit devant ses juges.
    6: En procédure pénale, personne que des raisons plausibles font soupçonner d'une infraction ; entendue librement ou gardée à vue, elle a le droit de se taire.
    7: Celui que l'on regarde par en dessous, avec défiance ; la loi de septembre 1793 en fit une catégorie politique, permettant d'arrêter sans acte établi.
  childExample: Le détective interroge un suspect, mais il n'a pas encore de preuve.
  example: Son alibi ayant été confirmé, le principal suspect a été relâché.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui paraît louche et donne envie de se méfier." }
  plainEtymology: Vient d'un verbe latin qui veut dire « regarder par en dessous ».
  etymology: Du latin suspectus, « soupçonné », participe de suspicere, « regarder d'en bas, soupçonner ».
  etymons: [{ dictId: latin, headword: suspectus, meaning: soupçonné }, { dictId: latin, headword: suspicere, meaning: regarder d'en bas }]
  family: [suspecter, suspicion, suspicieux]

- headword: sympa
  partOfSpeech: adjective
  register: familiar
  minLevel: 1
  levels:
    1: Gentil, comme un copain qui te prête ses jouets.
    2: Qui est gentil et avec qui l'on se sent bien.
    3: Qui attire l'amitié par son caractère ouvert et serviable.
    4: D'un abord agréable et sans façons ; l'éloge est chaleureux, mais reste modeste.
    5: Aimable ; par extension, plaisant, en parlant d'un lieu ou d'un moment. Plus détendu que « sympathique », il peut n'être qu'un compliment tiède.
    6: Synonyme familier d'agréable qui, en morphologie, illustre l'apocope ; la forme tronquée ne varie pas en genre, mais prend d'ordinaire la marque du pluriel.
    7: Dernier état d'un long affaiblissement, qui mène de la sympathie grecque, communauté d'affections entre les êtres, à la simple qualité de ce qui est agréable.
  childExample: Merci de me prêter ton vélo, c'est sympa !
  example: Ce serait sympa de ta part de venir nous aider à déménager.
  otherSenses:
    - { minLevel: 1, text: "Agréable, en parlant d'un endroit ou d'un moment." }
  plainEtymology: C'est le début du mot « sympathique ».
  etymology: Abréviation de « sympathique », dérivé de « sympathie », du grec συμπάθεια, « sentiment partagé ».
  etymons: [{ dictId: greek, headword: συμπάθεια, meaning: sentiment partagé }]
  synonyms: [gentil, aimable, agréable]
  family: [sympathique, sympathie, sympathiser]

- headword: système
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Plusieurs choses qui marchent ensemble, comme les pédales, la chaîne et les roues d'un vélo.
    2: Groupe d'éléments liés entre eux et qui fonctionnent ensemble.
    3: Ensemble organisé d'éléments, d'organes ou d'idées qui dépendent les uns des autres.
    4: Tout cohérent obéissant à ses propres règles, admiré pour sa logique ou dénoncé pour sa rigidité.
    5: Totalité d'éléments solidaires ; péjorativement, ordre social jugé contraignant. Comprend les éléments et leur fonctionnement, quand la « structure » n'en retient que l'agencement.
    6: En thermodynamique, portion d'univers délimitée pour l'étude, dite ouverte, fermée ou isolée selon qu'elle échange matière et énergie, énergie seule, ou rien.
    7: Assemblage, en grec, de sons ou de citoyens, le mot nomme à l'âge classique l'ordre du monde et les doctrines ; les Lumières en critiquent l'esprit lorsqu'il dédaigne l'expérience.
  childExample: Il y a huit planètes dans le système solaire.
  example: Le vaccin apprend au système immunitaire à reconnaître le virus.
  otherSenses:
    - { minLevel: 2, text: "Moyen ou appareil ingénieux pour obtenir un résultat." }
  plainEtymology: Vient d'un mot grec qui veut dire « ce qui tient ensemble ».
  etymology: Du grec σύστημα, « assemblage », par le bas latin systema.
  etymons: [{ dictId: latin, headword: systema, meaning: assemblage }, { dictId: greek, headword: σύστημα, meaning: assemblage }]
  synonyms: [organisation, structure, dispositif]
  family: [systématique, systémique, écosystème]

- headword: table
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Meuble plat avec des pieds, où l'on pose son assiette pour manger.
    2: Meuble fait d'un plateau sur des pieds, pour manger ou travailler.
    3: Meuble formé d'une surface horizontale portée par un ou plusieurs pieds.
    4: Meuble autour duquel on s'assemble, symbole du repas partagé et de la discussion.
    5: Meuble à plateau ; par métonymie, la cuisine qu'on y sert ou les convives. Sans destination fixe, contrairement au « bureau » et à l'« établi ».
    6: Surface plane servant de support. En lutherie, mince planche, dite d'harmonie et souvent en épicéa, qui reçoit la vibration des cordes et la fait rayonner.
    7: Le nom latin de la planche a supplanté mensa pour le meuble, longtemps dressé sur des tréteaux ; de la planche à écrire viennent les sens de loi gravée et de liste.
  childExample: Pose les assiettes sur la table, on va manger.
  example: Avec ses deux rallonges, cette table accueille douze convives.
  otherSenses:
    - { minLevel: 1, text: "Liste de résultats à apprendre en calcul, pour l'addition ou la multiplication." }
    - { minLevel: 2, text: "« Table des matières », liste des chapitres d'un livre." }
  plainEtymology: Vient d'un mot latin qui veut dire « planche ».
  etymology: Du latin tabula, « planche, tablette à écrire ».
  etymons: [{ dictId: latin, headword: tabula, meaning: planche }]
  family: [tableau, tablette, tablier, attabler]

- headword: taille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📏
  levels:
    1: Ce que l'on mesure des pieds à la tête pour savoir si tu as grandi.
    2: Hauteur d'une personne ou grandeur d'une chose.
    3: Hauteur du corps humain ; dimensions d'un animal, d'un objet ou d'un vêtement.
    4: Grandeur appréciée par comparaison, souvent prise pour un signe de force ou d'importance.
    5: Dimension d'un corps ; au figuré, envergure d'un adversaire ou d'un enjeu. Se dit de tout objet, alors que « stature » est réservé aux personnes.
    6: En anthropométrie, distance du sol au sommet du crâne chez un sujet debout ; sa moyenne renseigne les historiens sur la nutrition des populations.
    7: D'abord action de couper, le mot a désigné la forme ainsi obtenue, puis la stature ; l'impôt du même nom rappelle les encoches d'une baguette de comptes.
  childExample: Ce pantalon est trop grand, il n'est pas à ma taille.
  example: Le pédiatre note le poids et la taille de l'enfant.
  otherSenses:
    - { minLevel: 1, text: "Partie du corps, au-dessus des hanches, où l'on met une ceinture." }
    - { minLevel: 2, text: "Action de couper un arbre ou une pierre pour lui donner une forme." }
    - { minLevel: 3, text: "Impôt que les roturiers payaient au seigneur ou au roi." }
  plainEtymology: Vient du verbe « tailler », couper pour donner une forme.
  etymology: Tiré de « tailler », du bas latin taliare, « couper », rattaché à talea, « bouture ».
  etymons: [{ dictId: latin, headword: talea, meaning: bouture }]
  synonyms: [grandeur, hauteur, stature, dimension]
  family: [tailler, tailleur, entaille]

- headword: taire
  partOfSpeech: verb
  minLevel: 1
  emoji: 🤐
  levels:
    1: Avec « se », fermer la bouche et ne plus parler.
    2: Avec « se », arrêter de parler ou rester sans rien dire.
    3: À la forme pronominale, garder le silence ; avec un complément, ne pas dire quelque chose.
    4: Retenir sa parole ou une information, par discrétion, par prudence ou sous la contrainte.
    5: Ne pas dire ; pronominalement, faire silence, même en parlant du vent ou des armes. C'est une abstention, alors que « dissimuler » suppose une manœuvre.
    6: Garder le silence. En procédure pénale, c'est un droit notifié à la personne soupçonnée, qui découle du principe selon lequel nul n'est tenu de s'accuser.
    7: Réfection de l'ancien taisir, le verbe dit l'abstention de qui pourrait parler ; Wittgenstein clôt le Tractatus en la prescrivant devant ce qui ne peut se dire.
  childExample: Le film commence, il faut se taire et écouter.
  example: Ce bavard a encore perdu une occasion de se taire.
  otherSenses:
    - { minLevel: 3, text: "Garder pour soi un nom, un fait ou un sentiment." }
  plainEtymology: Vient d'un verbe latin qui veut dire « ne pas parler ».
  etymology: Du latin tacere, « garder le silence », par l'ancien français taisir.
  etymons: [{ dictId: latin, headword: tacere, meaning: garder le silence }]
  family: [tacite, taciturne, taiseux]

- headword: talent
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce que tu as quand tu es très doué, par exemple pour dessiner.
    2: Qualité d'une personne qui réussit très bien dans une activité.
    3: Aptitude remarquable, naturelle ou acquise, dans un art ou un métier.
    4: Disposition heureuse que le travail développe et que les autres reconnaissent.
    5: Aptitude supérieure et, par métonymie, personne qui la possède. Plus cultivé que le « don », il excelle dans les règles que le « génie » renouvelle.
    6: Aptitude hors du commun qui, pour la sociologie de l'art, ne s'observe qu'à travers des comparaisons, de faibles écarts produisant de grandes inégalités de réputation.
    7: Poids puis somme d'argent en Grèce, le mot doit son sens d'aptitude à la parabole évangélique des sommes à faire fructifier ; en ancien français, il signifiait surtout « désir ».
  childExample: Tes dessins sont magnifiques, tu as du talent !
  example: Sans travail, le talent de ce jeune pianiste ne suffira pas.
  otherSenses:
    - { minLevel: 3, text: "Personne très douée dans son domaine." }
    - { minLevel: 4, text: "Unité de poids et de compte de la Grèce antique." }
  plainEtymology: Vient d'un mot grec qui désignait une grosse somme d'argent.
  etymology: Du latin talentum, pris au grec τάλαντον, « plateau de balance, poids d'argent » ; le sens actuel vient d'une parabole de l'Évangile.
  etymons: [{ dictId: latin, headword: talentum, meaning: somme d'argent }, { dictId: greek, headword: τάλαντον, meaning: plateau de balance }]
  synonyms: [don, aptitude, habileté]
  family: [talentueux]

- headword: tante
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: La sœur de ton papa ou de ta maman.
    2: Sœur du père ou de la mère, ou femme de l'oncle.
    3: Sœur de l'un des parents ou, par alliance, épouse de leur frère ou de leur sœur.
    4: Proche parente de la génération des père et mère, souvent figure d'une affection sans autorité directe.
    5: Sœur d'un parent et, par extension, parente par alliance de même rang. Terme neutre, face aux appellatifs enfantins « tata » et « tatie ».
    6: En droit civil, sœur du père ou de la mère, parente collatérale au troisième degré, qui n'hérite légalement qu'à défaut de parents d'un ordre plus proche.
    7: Le latin distinguait la sœur du père, amita, de celle de la mère, matertera ; le français n'a gardé que la première, devenue ante, et l'a étendue aux deux lignées.
  childExample: La sœur de maman est ma tante.
  example: Mon oncle et ma tante viendront avec mes cousins.
  plainEtymology: Vient de l'ancien mot « ante », transformé par le parler des enfants.
  etymology: Altération enfantine de l'ancien français ante, du latin amita, « sœur du père ».
  etymons: [{ dictId: latin, headword: amita, meaning: sœur du père }]
  synonyms: [tata, tatie]
  family: [grand-tante, tantine]

- headword: taper
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner un coup, avec la main, le pied ou un marteau.
    2: Donner un ou plusieurs coups à quelqu'un ou sur quelque chose.
    3: Frapper de la main ou avec un objet, en produisant un bruit sec.
    4: Donner des coups brefs, souvent répétés, par jeu, par impatience ou par colère.
    5: Donner des coups ; au figuré, chauffer dur, en parlant du soleil. Plus quotidien que « frapper », il suggère moins de violence que « cogner ».
    6: Frapper à petits coups. En dactylographie, produire un texte en actionnant des touches, geste dont le nom a survécu aux marteaux de la machine à écrire.
    7: Verbe du coup, probablement imitatif, qui fait entendre un choc à plat ; la langue familière en a tiré l'emprunt d'argent, l'agacement et la corvée.
  childExample: Tout le monde se met à taper dans ses mains en rythme.
  example: Excédé, le directeur finit par taper du poing sur la table.
  otherSenses:
    - { minLevel: 1, text: "Écrire en appuyant sur les touches d'un clavier." }
    - { minLevel: 2, register: familiar, text: "Chauffer très fort, en parlant du soleil." }
  plainEtymology: Imite sans doute le bruit d'un coup, « tap ! ».
  etymology: Probablement formé sur l'onomatopée tap, qui évoque un coup sec.
  synonyms: [frapper, cogner, battre]
  family: [tape, tapoter, tapage]

- headword: tas
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Petite montagne de choses mises les unes sur les autres, comme des feuilles mortes.
    2: Ensemble de choses posées les unes sur les autres, sans ordre.
    3: Accumulation de matériaux ou d'objets qui s'élève en un même endroit.
    4: Masse informe où les éléments perdent leur individualité, d'où une nuance souvent méprisante.
    5: Amas sans ordre, à la différence de la « pile » ; au figuré et familièrement, grand nombre de choses ou de gens.
    6: En physique des milieux granulaires, amas conique de grains dont la pente se règle par avalanches autour d'un angle de repos propre au matériau.
    7: Nom de l'amas indéterminé, devenu l'exemple même du concept vague ; le paradoxe sorite demande depuis les Grecs à partir de combien de grains il commence.
  childExample: Les enfants sautent dans un gros tas de feuilles mortes.
  example: Après l'accident, la voiture n'était plus qu'un tas de ferraille.
  otherSenses:
    - { minLevel: 1, register: familiar, text: "« Un tas de », beaucoup de." }
    - { minLevel: 3, register: familiar, text: "« Sur le tas », sur le lieu de travail, par la pratique." }
  plainEtymology: Vient sans doute de la langue des Francs.
  etymology: Origine discutée, probablement un mot francique signifiant « amas ».
  synonyms: [amas, monceau, pile]
  childSynonyms: [pile]
  family: [entasser, tasser, entassement]

- headword: taxi
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚕
  levels:
    1: Voiture avec un chauffeur que l'on paie pour aller où l'on veut.
    2: Voiture dont le chauffeur transporte des clients qui paient le trajet.
    3: Automobile de location avec chauffeur, munie d'un compteur qui indique le prix de la course.
    4: Voiture publique à usage individuel, plus souple et plus coûteuse que les transports en commun.
    5: Voiture louée à la course et, familièrement, son conducteur. Sans itinéraire fixe, contrairement à la « navette », elle a succédé au fiacre.
    6: En droit français des transports, véhicule à tarif réglementé dont l'autorisation de stationnement permet la maraude, interdite aux voitures de transport avec chauffeur.
    7: Voiture de louage nommée d'après son compteur, le taximètre, par abréviation et métonymie ; apparu au début du XXe siècle, le mot est devenu presque universel.
  childExample: Devant la gare, maman paie le chauffeur de taxi.
  example: Le dernier métro étant passé, elle héla un taxi.
  plainEtymology: C'est le début de « taximètre », l'appareil qui calcule le prix du trajet.
  etymology: Abréviation de « taximètre », nom du compteur qui mesure le prix de la course.
  family: [taximètre]

- headword: télé
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 1
  emoji: 📺
  levels:
    1: Appareil avec un écran où tu regardes des dessins animés.
    2: Appareil qui permet de regarder des émissions et des films chez soi.
    3: Poste de télévision ; ensemble des programmes qu'il diffuse.
    4: La télévision vue comme une présence quotidienne du foyer, avec affection ou un peu de dédain.
    5: Nom familier qui confond l'appareil, les programmes et le milieu professionnel, là où la langue soignée distingue « téléviseur » et « télévision ».
    6: Nom courant de la télévision, que les études sur les médias décrivent, après Raymond Williams, comme un flux continu plutôt que comme une suite d'œuvres.
    7: Abréviation de « télévision » qui n'en garde que l'élément grec signifiant « loin » ; elle a engendré un nouveau préfixe, celui de « téléfilm » et de « téléréalité ».
  childExample: Je regarde un dessin animé à la télé.
  example: Télécommande en main, il s'est endormi devant la télé.
  plainEtymology: C'est le début de « télévision », qui veut dire « voir de loin ».
  etymology: Abréviation de « télévision », dont le premier élément vient du grec τῆλε, « loin ».
  etymons: [{ dictId: greek, headword: τῆλε, meaning: loin }]
  synonyms: [télévision, téléviseur, petit écran]
  family: [téléspectateur, téléfilm, téléviser]

- headword: téléphone
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ☎️
  levels:
    1: Appareil qui sonne et qui sert à parler à quelqu'un qui est loin.
    2: Appareil qui permet de se parler à distance.
    3: Dispositif qui transmet la voix à distance, par fil ou par ondes.
    4: Instrument de la conversation à distance, devenu un objet personnel qui rend chacun joignable à tout moment.
    5: Appareil de communication vocale et, par métonymie, son réseau. Il transmet la parole vive, quand le « télégraphe » n'acheminait qu'un message codé.
    6: En télécommunications, terminal qui convertit la voix en signal électrique et inversement ; le réseau classique n'en transmettait que la bande de 300 à 3 400 hertz.
    7: Composé savant signifiant « voix au loin », antérieur à l'appareil breveté par Bell en 1876 ; il nomme aujourd'hui un ordinateur de poche où la voix devient secondaire.
  childExample: Le téléphone sonne, je décroche et je dis « allô ».
  example: Laissez-moi votre numéro de téléphone, je vous rappellerai.
  plainEtymology: Vient de deux mots grecs qui veulent dire « loin » et « voix ».
  etymology: Formé au XIXe siècle sur le grec τῆλε, « loin », et φωνή, « voix ».
  etymons: [{ dictId: greek, headword: τῆλε, meaning: loin }, { dictId: greek, headword: φωνή, meaning: voix }]
  family: [téléphoner, téléphonique, téléphonie]

- headword: témoin
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Personne qui a vu ce qui s'est passé et qui peut le raconter.
    2: Personne qui a vu ou entendu un événement.
    3: Personne qui a assisté à un fait et peut le certifier, notamment en justice.
    4: Celui dont la présence à un événement fonde la parole et engage la responsabilité.
    5: Personne qui atteste ; au figuré, vestige d'une époque. Le « spectateur » se borne à regarder, lui peut être appelé à répondre de ce qu'il a vu.
    6: En procédure, tiers qui dépose, en principe sous serment, sur des faits dont il a eu personnellement connaissance, et dont le mensonge est alors puni.
    7: Le mot a désigné l'attestation avant celui qui atteste, d'où ses emplois pour des objets ; après les guerres et les génocides du XXe siècle, il nomme aussi le survivant qui raconte.
  childExample: Un témoin a vu l'accident et raconte tout aux policiers.
  example: Appelé à la barre, le témoin jura de dire toute la vérité.
  otherSenses:
    - { minLevel: 2, text: "Personne choisie pour assister à un mariage et signer le registre." }
    - { minLevel: 2, text: "Bâton que se passent les coureurs d'un relais." }
    - { minLevel: 3, text: "Dans une expérience, élément laissé tel quel pour servir de comparaison." }
  plainEtymology: Vient d'un mot latin qui désignait ce que l'on déclare devant un juge.
  etymology: Du latin testimonium, « témoignage », dérivé de testis, « témoin ».
  etymons: [{ dictId: latin, headword: testimonium, meaning: témoignage }, { dictId: latin, headword: testis, meaning: témoin }]
  synonyms: [spectateur, observateur]
  family: [témoigner, témoignage]

- headword: temps
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⏳
  levels:
    1: Ce qui passe et que l'on compte en minutes, en heures et en jours.
    2: Durée des choses, que l'on mesure avec une montre ou un calendrier.
    3: Milieu dans lequel les événements se succèdent, du passé vers l'avenir ; portion de cette durée.
    4: Cours irréversible de l'existence, ressenti comme une ressource qui manque ou une force qui use tout.
    5: Ordre de la succession ; par extension, époque ou moment propice. Il se mesure du dehors, alors que la « durée », au sens de Bergson, se vit.
    6: En physique, grandeur qui ordonne les événements et que mesurent les horloges ; absolue chez Newton, elle dépend en relativité du mouvement et de la gravitation.
    7: Nombre du mouvement pour Aristote, distension de l'âme pour Augustin ; le français nomme d'un seul mot la durée, l'état du ciel et la forme verbale, que l'anglais distingue.
  childExample: Quand on s'amuse, le temps passe vite.
  example: Je n'ai pas eu le temps de finir avant la sonnerie.
  otherSenses:
    - { minLevel: 1, text: "Ce qu'il fait dehors, soleil, pluie, vent ou neige." }
    - { minLevel: 1, text: "Forme du verbe qui indique le passé, le présent ou le futur." }
    - { minLevel: 2, text: "Époque de l'histoire ou de la vie." }
    - { minLevel: 3, text: "En musique, chacune des divisions de la mesure." }
  plainEtymology: Vient du latin « tempus », qui veut dire « moment ».
  etymology: Du latin tempus, « moment, époque, durée ».
  etymons: [{ dictId: latin, headword: tempus, meaning: temps }]
  synonyms: [durée, période]
  family: [longtemps, temporaire, printemps, contretemps]
