- headword: écorce
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🪵
  levels:
    1: Sorte de peau dure qui recouvre le tronc d'un arbre.
    2: Couche qui entoure et protège le tronc et les branches.
    3: Enveloppe extérieure du tronc, des branches et des racines d'un arbre.
    4: Revêtement protecteur des arbres, lisse ou crevassé, qui permet d'en reconnaître l'espèce.
    5: Enveloppe du bois ; au figuré, dehors rudes d'une personne. Elle cache souvent un fond meilleur, à l'inverse du « vernis », qui embellit.
    6: En botanique, ensemble des tissus situés à l'extérieur du cambium, comprenant le liber, qui conduit la sève élaborée, et le liège protecteur.
    7: Enveloppe de l'arbre, nommée d'après un vêtement de peau ; l'exégèse médiévale en fit l'image du sens littéral, sous lequel il faut chercher la moelle.
  childExample: Le tronc du bouleau est couvert d'une écorce blanche.
  example: Le liège provient de l'écorce d'un chêne méditerranéen.
  otherSenses:
    - { minLevel: 2, text: "Peau épaisse de certains fruits, comme l'orange." }
    - { minLevel: 3, text: "Couche solide qui forme la surface de la Terre." }
  plainEtymology: Vient d'un mot latin qui désignait un manteau de cuir.
  etymology: Du latin scortea, « manteau de peau », féminin de scorteus, « de cuir ».
  etymons: [{ dictId: latin, headword: scorteus, meaning: de cuir }]
  synonyms: [enveloppe]
  family: [écorcer, écorçage]
- headword: écosystème
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Un coin de nature et tout ce qui y vit, comme une mare avec ses grenouilles.
    2: Ensemble formé par un milieu naturel et les êtres qui y vivent.
    3: Ensemble des organismes d'un milieu, de ce milieu et des relations qui les unissent.
    4: Système naturel dont les éléments dépendent tant les uns des autres qu'une perturbation se répercute sur l'ensemble.
    5: Unité formée par des vivants et leur milieu, dont le « biotope » n'est que la part physique ; au figuré, réseau d'acteurs interdépendants.
    6: En écologie, association d'une biocénose et d'un biotope, traversée par un flux d'énergie et entretenue par des cycles de matière.
    7: Système unissant organismes et facteurs physiques ; Arthur Tansley introduit le terme en 1935, contre l'idée qu'une communauté végétale serait elle-même un organisme.
  childExample: La mare, avec son eau, ses plantes et ses grenouilles, forme un écosystème.
  example: Le retour du loup a transformé tout l'écosystème du parc, des cerfs jusqu'aux saules.
  otherSenses:
    - { minLevel: 5, text: "Réseau d'entreprises ou de produits qui dépendent les uns des autres." }
  plainEtymology: Vient de mots grecs qui veulent dire « maison » et « ensemble ».
  etymology: De l'anglais ecosystem, formé sur le grec οἶκος, « maison », et σύστημα, « ensemble ».
  etymons: [{ dictId: greek, headword: οἶκος, meaning: maison }, { dictId: greek, headword: σύστημα, meaning: ensemble }]
  synonyms: [milieu naturel]
  family: [écosystémique, écologie, système]
- headword: édulcorer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Rendre une histoire plus douce, en enlevant les passages qui font peur.
    2: Présenter les choses de façon moins dure qu'elles ne sont.
    3: Atténuer un texte ou un propos en retirant ce qui pourrait choquer.
    4: Adoucir une œuvre ou une vérité au point de lui ôter sa force.
    5: Sucrer une préparation ; au figuré, affadir un propos. À la différence d'« atténuer », qui est neutre, le verbe contient un reproche.
    6: En traductologie, affaiblir les audaces d'un original pour l'accorder au goût du public, comme le faisaient les « belles infidèles » du XVIIe siècle.
    7: Terme d'apothicaire pour l'ajout de sucre à un remède amer, le verbe a changé de valeur au figuré, où adoucir revient à priver de son efficacité.
  childExample: Pour ne pas effrayer les petits, papa préfère édulcorer la fin cruelle du conte.
  example: Par crainte du scandale, l'éditeur lui demanda d'édulcorer les passages les plus crus.
  otherSenses:
    - { minLevel: 4, text: "Donner un goût sucré à une boisson ou à un médicament." }
  plainEtymology: Vient d'un mot latin qui veut dire « doux, sucré ».
  etymology: Du latin médiéval edulcorare, « adoucir », formé sur dulcis, « doux ».
  etymons: [{ dictId: latin, headword: edulcorare, meaning: adoucir }, { dictId: latin, headword: dulcis, meaning: doux }]
  synonyms: [adoucir, atténuer, affadir]
  family: [édulcorant, édulcoration]
- headword: effervescence
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Moment où tout le monde s'agite, comme dans la maison juste avant une fête.
    2: Grande agitation d'un groupe de personnes excitées.
    3: Agitation vive et passagère qui gagne une foule ou les esprits.
    4: Animation fiévreuse, joyeuse ou inquiète, qui annonce souvent un événement.
    5: Bouillonnement d'un liquide qui dégage un gaz ; au figuré, excitation collective. Elle reste en deçà du « tumulte », qui implique bruit et désordre.
    6: Chez Durkheim, exaltation des individus rassemblés, qui les élève au-dessus d'eux-mêmes et d'où naît le sentiment du sacré.
    7: Bouillonnement sans feu pour les chimistes du XVIIe siècle, le mot passe au siècle suivant aux passions et aux peuples agités, tout comme « fermentation ».
  childExample: À une heure du spectacle, toute l'école est en effervescence et chacun court partout.
  example: Les soirs d'élection, une effervescence fébrile règne dans les rédactions.
  otherSenses:
    - { minLevel: 3, text: "Bouillonnement d'un liquide dans lequel se forment des bulles de gaz." }
  plainEtymology: Vient d'un verbe latin qui veut dire « bouillonner ».
  etymology: Formé sur le latin effervescere, « bouillonner », de fervere, « bouillir ».
  etymons: [{ dictId: latin, headword: effervescere, meaning: bouillonner }]
  synonyms: [agitation, ébullition, excitation]
  family: [effervescent, ferveur]
- headword: effrayer
  partOfSpeech: verb
  minLevel: 2
  emoji: 👻
  levels:
    1: Faire très peur, comme un gros coup de tonnerre.
    2: Causer une grande peur à quelqu'un.
    3: Remplir de frayeur une personne ou un animal.
    4: Provoquer une peur vive, que le danger soit réel ou seulement imaginé.
    5: Frapper de peur ; par affaiblissement, rebuter par sa difficulté. Le verbe dit plus qu'« inquiéter » et moins qu'« épouvanter ».
    6: Faire peur ; en éthologie, c'est la fonction des parades par lesquelles une proie surprend son prédateur, tel le papillon qui découvre soudain ses ocelles.
    7: Faire peur, sans doute à l'origine « faire sortir de la paix » ; le verbe a été rapproché de « frayeur », qui vient pourtant d'un nom latin du fracas.
  childExample: Je me déguise en fantôme pour effrayer mon grand frère.
  example: L'épouvantail est censé effrayer les oiseaux.
  otherSenses:
    - { minLevel: 3, text: "Décourager par son ampleur ou sa difficulté." }
  plainEtymology: Vient sans doute d'un très vieux mot qui voulait dire « faire sortir de la paix ».
  etymology: De l'ancien français esfreer, probablement formé sur un mot francique signifiant « paix ».
  synonyms: [apeurer, épouvanter, terrifier]
  family: [effrayant, effroi, effroyable]
- headword: effroi
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 3
  emoji: 😱
  levels:
    1: Peur si grande qu'on ne peut plus bouger, comme devant un monstre.
    2: Très grande peur qui saisit d'un coup.
    3: Frayeur intense, souvent mêlée d'horreur.
    4: Saisissement qui glace le corps et suspend la pensée devant une chose terrible.
    5: Peur violente et soudaine. Il fige sur place, tandis que la « panique » jette dans une fuite désordonnée.
    6: Chez Freud, état de celui qu'un danger surprend sans préparation, à la différence de l'angoisse, qui l'anticipe ; il est au cœur du traumatisme.
    7: En ancien français, trouble et vacarme autant que peur ; intériorisé, le mot nomme un saisissement qui peut être métaphysique, tel celui de Pascal devant les espaces infinis.
  childExample: En voyant le loup, la fillette pousse un cri d'effroi.
  example: Ce hurlement dans la nuit le glaça d'effroi.
  plainEtymology: Vient du verbe « effrayer ».
  etymology: Tiré d'effrayer, en ancien français esfreer, probablement d'origine francique.
  synonyms: [épouvante, terreur, frayeur]
  childSynonyms: [peur]
  family: [effrayer, effroyable, effrayant]
- headword: égalité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🟰
  levels:
    1: Quand tout le monde a les mêmes droits, les filles comme les garçons.
    2: Le fait que tous aient les mêmes droits et soient traités de la même façon.
    3: Principe selon lequel tous les êtres humains ont la même valeur et les mêmes droits.
    4: Absence de privilège entre les personnes, qui peut être proclamée en droit sans exister en fait.
    5: Rapport entre des êtres de même valeur ou de mêmes droits. Elle n'exige pas l'« identité » et applique une mesure commune, que l'« équité » ajuste aux cas.
    6: En droit public, principe imposant de traiter pareillement les situations semblables ; il admet des différences justifiées par l'intérêt général.
    7: Rapport de parité, dont les Grecs distinguaient la forme arithmétique et la forme proportionnelle ; Tocqueville voit dans celle des conditions le fait générateur des sociétés démocratiques.
  childExample: Filles et garçons ont les mêmes droits, c'est l'égalité.
  example: L'abolition des privilèges prépara l'égalité de tous devant la loi.
  otherSenses:
    - { minLevel: 1, text: "Situation de joueurs qui ont le même nombre de points." }
    - { minLevel: 3, text: "En mathématiques, relation entre deux expressions de même valeur." }
    - { minLevel: 5, text: "Régularité de ce qui ne varie pas, comme l'humeur." }
  plainEtymology: Vient d'un mot latin qui veut dire « de même niveau ».
  etymology: Du latin aequalitas, de aequalis, « de même niveau ».
  etymons: [{ dictId: latin, headword: aequalitas, meaning: parité }]
  synonyms: [parité, équivalence]
  family: [égal, égaliser, égalitaire, inégalité]
- headword: égoïsme
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Défaut de celui qui ne pense qu'à lui et garde tous les bonbons.
    2: Habitude de penser à soi sans se soucier des autres.
    3: Attachement excessif à son propre intérêt, au mépris de celui d'autrui.
    4: Tendance à tout subordonner à son avantage, que l'on reproche aux individus comme aux nations.
    5: Préférence exclusive donnée à son intérêt. L'« égocentrisme » peine à concevoir le point de vue d'autrui ; l'égoïsme le conçoit et passe outre.
    6: En philosophie morale, primat de l'intérêt propre, soutenu comme thèse psychologique, chacun le poursuit toujours, ou comme thèse éthique, chacun doit le poursuivre.
    7: Amour exclusif de soi. Apparu au XVIIIe siècle, le mot relaie l'« amour-propre » des moralistes ; Tocqueville distingue ce vice ancien de l'individualisme, d'origine démocratique.
  childExample: Garder tout le gâteau pour soi sans penser aux autres, c'est de l'égoïsme.
  example: L'altruisme de l'aînée contraste avec l'égoïsme du cadet.
  plainEtymology: Vient du mot latin « ego », qui veut dire « moi ».
  etymology: Formé au XVIIIe siècle sur le latin ego, « moi », avec le suffixe -isme.
  etymons: [{ dictId: latin, headword: ego, meaning: moi }]
  synonyms: [individualisme, égocentrisme]
  family: [égoïste, égoïstement, ego]
- headword: égoïste
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui ne pense qu'à lui et ne prête jamais ses jouets.
    2: Qui s'occupe de lui-même sans penser aux autres.
    3: Qui fait passer son intérêt ou son plaisir avant celui d'autrui.
    4: Indifférent au bien des autres dès qu'il gêne le sien, sans être pour autant malveillant.
    5: Qui rapporte tout à son avantage ; se dit aussi d'un acte. L'« individualiste » tient à son indépendance, sans nécessairement sacrifier autrui.
    6: En théorie des jeux, qualifie l'agent qui ne maximise que son propre gain ; le dilemme du prisonnier montre que deux tels agents peuvent y perdre.
    7: Le mot visa d'abord aussi celui qui parle trop de soi, avant de se fixer sur l'intérêt exclusif ; Richard Dawkins l'applique par métaphore au gène.
  childExample: Ne sois pas égoïste, pense un peu aux autres !
  example: Trop égoïste pour se soucier de ses compagnons, il vida seul la dernière gourde.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 2, text: "Personne qui ne pense qu'à elle-même." }
  plainEtymology: Vient du mot latin qui veut dire « moi, je ».
  etymology: Formé sur le latin ego, « moi », avec le suffixe -iste.
  etymons: [{ dictId: latin, headword: ego, meaning: moi }]
  synonyms: [personnel, égocentrique]
  family: [égoïsme, égoïstement, ego]
- headword: élaborer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Préparer quelque chose en réfléchissant longtemps, comme le plan d'une cabane.
    2: Mettre au point petit à petit, avec beaucoup de soin.
    3: Construire un projet ou une œuvre par un long travail de réflexion.
    4: Amener une idée, par étapes et retouches, jusqu'à une forme achevée et complexe.
    5: Produire par un lent travail, de l'esprit ou de l'organisme. « Concevoir » peut tenir en un instant ; élaborer demande du temps.
    6: En psychanalyse, transformer par un travail psychique une expérience brute, en la liant à des représentations qui permettent de la penser.
    7: Façonner à force de labeur. La physiologie l'a dit des organes qui transforment l'aliment ou la sève, modèle d'une pensée qui assimile ses matériaux.
  childExample: Les enfants ont passé des jours à élaborer le plan de leur cabane.
  example: Einstein mit huit ans à élaborer la théorie de la relativité générale.
  otherSenses:
    - { minLevel: 5, text: "Produire une substance, en parlant d'un organe ou d'un être vivant." }
  plainEtymology: Vient d'un verbe latin qui veut dire « travailler avec soin ».
  etymology: Du latin elaborare, « travailler avec soin », de labor, « travail ».
  etymons: [{ dictId: latin, headword: elaborare, meaning: travailler avec soin }, { dictId: latin, headword: labor, meaning: travail }]
  synonyms: [concevoir, construire, préparer]
  family: [élaboration, labeur, laborieux]
- headword: élection
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🗳️
  levels:
    1: Moment où l'on vote pour choisir quelqu'un, comme le délégué de la classe.
    2: Choix d'une personne par un vote.
    3: Désignation, par le suffrage, de ceux qui exerceront une fonction.
    4: Procédure par laquelle des citoyens confient un mandat, et qui n'est démocratique que libre et pluraliste.
    5: Choix opéré par un vote. Elle désigne des personnes, alors que le « référendum » tranche une question et que la « nomination » vient d'en haut.
    6: En science politique, mode de sélection des gouvernants par le vote, dont le résultat dépend du scrutin retenu, majoritaire ou proportionnel.
    7: D'abord choix en général, y compris divin, le mot s'est fixé sur le vote ; Aristote jugeait ce procédé oligarchique, et démocratique le tirage au sort.
  childExample: Toute la classe vote pour l'élection des délégués.
  example: En France, l'élection présidentielle a lieu tous les cinq ans.
  otherSenses:
    - { register: formal, minLevel: 5, text: "Choix dicté par la préférence, comme dans « patrie d'élection »." }
  plainEtymology: Vient d'un mot latin qui veut dire « choix ».
  etymology: Du latin electio, « choix », de eligere, « choisir ».
  etymons: [{ dictId: latin, headword: electio, meaning: choix }]
  synonyms: [vote, scrutin]
  family: [élire, électeur, électoral, élu]
- headword: électricité
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ⚡
  levels:
    1: Ce qui passe dans les fils et qui allume les lampes.
    2: Énergie qui circule dans des fils et fait fonctionner les appareils.
    3: Forme d'énergie liée au déplacement de particules chargées, en général des électrons.
    4: Ensemble des phénomènes dus à des charges, immobiles ou en mouvement, de l'étincelle à la foudre.
    5: Effet des charges au repos ou en circulation ; au figuré, tension entre des personnes. Le « courant » n'en est que la forme en mouvement.
    6: En économie de l'énergie, vecteur produit à partir de sources primaires et difficile à stocker, ce qui impose d'équilibrer à tout instant production et consommation.
    7: D'abord propriété de l'ambre frotté d'attirer les corps légers, puis fluide supposé, elle est unifiée avec le magnétisme dans la théorie de Maxwell.
  childExample: Pendant la panne d'électricité, nous avons allumé des bougies.
  example: Les turbines du barrage produisent de l'électricité pour toute la vallée.
  plainEtymology: Vient du nom grec de l'ambre, une résine qui attire les poussières quand on la frotte.
  etymology: De l'anglais electricity, qui remonte par le latin savant au grec ἤλεκτρον, « ambre ».
  etymons: [{ dictId: greek, headword: ἤλεκτρον, meaning: ambre }]
  synonyms: [courant]
  family: [électrique, électricien, électron, électriser]
- headword: électron
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: ⚛️
  levels:
    1: Grain minuscule et invisible qui se déplace dans les fils quand une lampe est allumée.
    2: Toute petite partie de l'atome, dont le déplacement crée le courant électrique.
    3: Particule de charge négative qui se trouve autour du noyau d'un atome.
    4: Particule élémentaire très légère, dont le partage ou l'échange entre atomes explique les liaisons chimiques.
    5: Constituant négatif de l'atome, sans structure interne connue, contrairement au « proton » ; dit « libre », il figure une personne indépendante de son groupe.
    6: Dans le modèle standard, lepton stable de spin un demi, portant une charge élémentaire négative et ayant pour antiparticule le positon.
    7: Nom donné par Stoney à l'unité de charge, puis au corpuscule identifié par Thomson en 1897, auquel la mécanique quantique refuse toute trajectoire définie.
  childExample: Un électron est bien plus léger que le noyau de l'atome qu'il entoure.
  example: L'atome d'hydrogène se compose d'un proton et d'un électron.
  plainEtymology: Vient du mot « électrique », formé sur le nom grec de l'ambre.
  etymology: De l'anglais electron, tiré par George Stoney d'electric, qui remonte au grec ἤλεκτρον, « ambre ».
  etymons: [{ dictId: greek, headword: ἤλεκτρον, meaning: ambre }]
  family: [électronique, électricité, électrique]
- headword: élégiaque
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Doux et triste, comme une chanson sur un ami parti très loin.
    2: Qui exprime une tristesse tendre, à la façon d'un poème.
    3: Qui a le ton plaintif et mélancolique de l'élégie.
    4: Se dit du registre qui chante le deuil, l'amour perdu ou la fuite du temps.
    5: Propre à l'élégie, puis à toute plainte retenue. Le « pathétique » montre une douleur présente ; l'élégiaque médite une perte accomplie.
    6: Propre à l'élégie ; en métrique antique, qualifie le distique formé d'un hexamètre et d'un pentamètre, employé par Tibulle, Properce et Ovide.
    7: Défini d'abord par un mètre, l'adjectif l'est ensuite par un sentiment ; Schiller l'applique au poète qui pleure la nature perdue et l'idéal inaccessible.
  childExample: Le poète pleure son ami disparu dans un chant élégiaque, doux et triste.
  example: Le ton élégiaque du « Lac » tient à la plainte de Lamartine sur le bonheur enfui.
  plainEtymology: Vient du mot grec qui a donné « élégie », le nom d'un poème triste.
  etymology: Du bas latin elegiacus, qui remonte au grec ἔλεγος, « chant de deuil ».
  etymons: [{ dictId: latin, headword: elegiacus, meaning: de l'élégie }, { dictId: greek, headword: ἔλεγος, meaning: chant de deuil }]
  synonyms: [mélancolique, plaintif]
  childSynonyms: [triste]
  family: [élégie]
- headword: élégie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Poème triste, où l'on parle de quelqu'un qui nous manque.
    2: Poème qui exprime un chagrin avec douceur.
    3: Poème lyrique exprimant une plainte, souvent sur la mort ou l'amour malheureux.
    4: Poème de la perte, où la douleur intime s'apaise en méditation mélancolique.
    5: Poème plaintif ; par extension, pièce musicale de même ton. Elle regrette à mi-voix, là où l'« ode » célèbre avec éclat.
    6: Poème de la plainte ; à Rome, genre en distiques où l'amant se dit esclave de sa maîtresse, et qu'Ovide emploie aussi à pleurer son exil.
    7: En Grèce, tout poème en distiques, fût-il guerrier ou politique ; les modernes la définissent par la plainte, et Boileau la peint en longs habits de deuil.
  childExample: Pour dire son chagrin, le poète a écrit une élégie.
  example: Dans cette élégie, Hugo pleure en vers la mort de sa fille.
  plainEtymology: Vient d'un mot grec qui veut dire « chant de deuil ».
  etymology: Du latin elegia, emprunté au grec ἐλεγεία, de ἔλεγος, « chant de deuil ».
  etymons: [{ dictId: latin, headword: elegia, meaning: poème en distiques }, { dictId: greek, headword: ἔλεγος, meaning: chant de deuil }]
  synonyms: [complainte, lamentation]
  family: [élégiaque]
- headword: ellipse
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Saut dans une histoire, comme quand on lit « dix ans plus tard ».
    2: Le fait de sauter des mots ou des événements que l'on peut deviner.
    3: Omission de mots dans une phrase, ou d'une période dans un récit.
    4: Omission volontaire qui accélère le rythme et laisse au lecteur le soin de combler le vide.
    5: Suppression d'un élément que le contexte permet de restituer. L'énoncé reste complet pour le sens, alors que la « réticence » le laisse en suspens.
    6: En narratologie, omission par laquelle une durée de l'histoire n'occupe aucune place dans le récit ; Genette l'oppose à la pause, à la scène et au sommaire.
    7: Le grec disait « manque » ; les grammairiens l'ont appliqué au mot sous-entendu, et Apollonios à une conique, d'après une aire en défaut dans sa construction.
  childExample: « Dix ans plus tard » annonce une ellipse, car l'histoire saute dix années.
  example: Par une ellipse, le film passe directement de l'enfance du héros à sa vieillesse.
  otherSenses:
    - { minLevel: 3, text: "Courbe fermée en forme de cercle aplati, comme l'orbite d'une planète." }
  plainEtymology: Vient d'un mot grec qui veut dire « manque ».
  etymology: Du latin ellipsis, emprunté au grec ἔλλειψις, « manque, omission ».
  etymons: [{ dictId: latin, headword: ellipsis, meaning: omission }, { dictId: greek, headword: ἔλλειψις, meaning: manque }]
  synonyms: [omission, raccourci]
  family: [elliptique, elliptiquement, ellipsoïde]
- headword: éloge
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Paroles qui disent beaucoup de bien de quelqu'un, comme un grand compliment.
    2: Discours qui vante les qualités d'une personne ou d'une chose.
    3: Discours ou jugement qui célèbre les mérites de quelqu'un.
    4: Célébration qui ne retient que les qualités de son objet et le propose en modèle.
    5: Discours de louange et, par extension, jugement très favorable. Le « compliment » s'adresse à l'intéressé ; l'éloge prend un public à témoin.
    6: En rhétorique, discours de louange qui forme avec le blâme le genre épidictique et renforce les valeurs communes de l'auditoire.
    7: Le latin désignait une épitaphe, que l'influence du grec a tirée vers la louange ; genre académique avec Fontenelle, il a sa forme paradoxale chez Érasme, qui célèbre la folie.
  childExample: La maîtresse fait l'éloge de Nina en citant toutes ses qualités.
  example: Son plus vieil ami prononça son éloge funèbre.
  plainEtymology: Vient d'un mot latin qui désignait les mots gravés sur une tombe.
  etymology: Du latin elogium, « épitaphe », influencé par le grec εὐλογία, « louange ».
  etymons: [{ dictId: latin, headword: elogium, meaning: épitaphe }, { dictId: greek, headword: εὐλογία, meaning: louange }]
  synonyms: [louange, panégyrique]
  childSynonyms: [compliment]
  family: [élogieux, élogieusement]
- headword: éloquence
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Talent de celui qui parle si bien que tout le monde l'écoute.
    2: Art de bien parler et de convaincre.
    3: Aptitude à émouvoir et à persuader par la parole.
    4: Puissance de la parole, admirée pour sa beauté et parfois soupçonnée de masquer le vide.
    5: Don de persuader en parlant ; au figuré, force expressive d'un silence ou d'un chiffre. C'est un talent, dont la « rhétorique » est la théorie.
    6: Art oratoire, auquel Cicéron assigne trois tâches, prouver, plaire et émouvoir ; la tradition française distingue celui de la chaire, du barreau et de la tribune.
    7: Maîtrise de la parole publique, que Cicéron voulait unie à la sagesse ; le Dialogue des orateurs de Tacite lie son déclin à la fin des luttes républicaines.
  childExample: Il parle avec tant d'éloquence que toute la salle est convaincue.
  example: Sa plaidoirie lui a valu le premier prix du concours d'éloquence.
  plainEtymology: Vient d'un verbe latin qui veut dire « s'exprimer ».
  etymology: Du latin eloquentia, « talent de parole », de eloqui, « s'exprimer ».
  etymons: [{ dictId: latin, headword: eloquentia, meaning: talent de parole }]
  synonyms: [verve, art oratoire]
  family: [éloquent, éloquemment, élocution]
- headword: élucider
  partOfSpeech: verb
  minLevel: 4
  emoji: 🔍
  levels:
    1: Trouver l'explication d'un mystère, comme un détective à la fin de son enquête.
    2: Rendre clair ce que l'on ne comprenait pas.
    3: Expliquer une affaire ou une question restée obscure.
    4: Faire toute la lumière sur une énigme, au terme d'une recherche méthodique.
    5: Tirer au clair ce qui était confus. « Résoudre » fournit une solution ; élucider fait comprendre comment et pourquoi les choses sont ainsi.
    6: Tirer une affaire au clair ; dans la statistique policière, identifier l'auteur présumé d'une infraction, sans préjuger de sa condamnation.
    7: Rendre lumineux, selon l'image qui assimile comprendre et voir ; pour le premier Wittgenstein, c'est toute la tâche de la philosophie, activité de clarification et non doctrine.
  childExample: Le détective a promis d'élucider le mystère du collier disparu.
  example: L'ADN a permis d'élucider un crime vieux de trente ans.
  plainEtymology: Vient d'un mot latin qui veut dire « clair, lumineux ».
  etymology: Du bas latin elucidare, « rendre clair », de lucidus, « lumineux ».
  etymons: [{ dictId: latin, headword: elucidare, meaning: rendre clair }, { dictId: latin, headword: lucidus, meaning: lumineux }]
  synonyms: [éclaircir, clarifier, expliquer]
  family: [élucidation, lucide, lucidité]
- headword: éluder
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Parler vite d'autre chose pour ne pas répondre à une question gênante.
    2: Éviter habilement une question ou une difficulté.
    3: Se soustraire avec adresse à une question ou à une obligation.
    4: Contourner ce qui embarrasse sans opposer de refus ouvert.
    5: Éviter par un artifice. Le verbe ne prend que des compléments abstraits, tandis qu'on peut « esquiver » un coup aussi bien qu'une question.
    6: En droit fiscal, se soustraire à un impôt normalement dû, par dissimulation ou par un montage artificiel.
    7: Éviter adroitement. Formé sur le nom du jeu, le verbe latin se disait du combattant qui pare un coup et de celui qui se joue d'autrui.
  childExample: Pour éluder ma question sur ses notes, Tom se met à parler de football.
  example: Le ministre a tenté d'éluder la question par une plaisanterie.
  plainEtymology: Vient d'un verbe latin qui veut dire « éviter en jouant ».
  etymology: Du latin eludere, « esquiver, se jouer de », de ludere, « jouer ».
  etymons: [{ dictId: latin, headword: eludere, meaning: esquiver }]
  synonyms: [esquiver, éviter, escamoter]
  family: [élusif]
- headword: émancipation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le fait de devenir libre et de pouvoir décider soi-même de sa vie.
    2: Le fait de se libérer de ceux qui décidaient à notre place.
    3: Action d'affranchir ou de s'affranchir d'une autorité, d'une domination ou de préjugés.
    4: Conquête de l'autonomie et de l'égalité des droits par ceux qui étaient tenus en dépendance.
    5: Sortie d'un état de tutelle. La « libération » ôte une contrainte ; l'émancipation confère en outre un statut et la capacité d'agir par soi-même.
    6: En droit civil, acte qui soustrait un mineur à l'autorité parentale et lui donne presque la capacité d'un majeur ; le juge peut la prononcer dès seize ans.
    7: À Rome, acte du père libérant son fils de sa puissance ; depuis les Lumières, elle se conquiert, et Marx distingue sa forme politique de sa forme humaine.
  childExample: Pouvoir voter et choisir son métier a été un grand pas vers l'émancipation des femmes.
  example: L'instruction fut pour ces ouvriers un outil d'émancipation, qui les affranchit de toute tutelle.
  otherSenses:
    - { minLevel: 5, text: "Décision qui donne à un mineur la plupart des droits civils d'un adulte." }
  plainEtymology: Vient du mot latin pour l'acte par lequel un père rendait son fils indépendant.
  etymology: Du latin emancipatio, « libération de la puissance paternelle », de emancipare.
  etymons: [{ dictId: latin, headword: emancipatio, meaning: libération du fils }]
  synonyms: [affranchissement, libération]
  family: [émanciper, émancipateur]
- headword: émanciper
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Rendre quelqu'un libre de choisir sa vie, sans devoir demander la permission.
    2: Rendre une personne ou un peuple indépendant.
    3: Affranchir quelqu'un d'une autorité ou d'une dépendance.
    4: Donner les moyens de penser et d'agir par soi-même ; au pronominal, les prendre.
    5: Tirer de tutelle. Au sens propre, on « affranchit » un esclave et l'on émancipe un mineur, d'où, au figuré, l'idée d'accès à la maturité.
    6: En philosophie de l'éducation, rendre intellectuellement autonome ; Jacques Rancière y voit l'acte du maître qui postule l'égalité des intelligences.
    7: Libérer d'une puissance que Rome figurait par la prise en main ; le pronominal, qui blâmait à l'âge classique un excès de liberté, est devenu élogieux.
  childExample: L'école veut émanciper les élèves, pour qu'ils soient libres de penser par eux-mêmes.
  example: Les colonies cherchaient à s'émanciper de la tutelle de la métropole.
  otherSenses:
    - { minLevel: 5, text: "Soustraire légalement un mineur à l'autorité de ses parents." }
  plainEtymology: Vient d'un verbe latin qui veut dire « libérer de l'autorité du père ».
  etymology: Du latin emancipare, « affranchir de la puissance paternelle », qui remonte à manus, « main », et capere, « prendre ».
  etymons: [{ dictId: latin, headword: emancipare, meaning: affranchir }, { dictId: latin, headword: manus, meaning: main }]
  synonyms: [affranchir, libérer]
  family: [émancipation, émancipateur]
- headword: émaner
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Sortir doucement de quelque chose, comme le parfum sort d'une fleur.
    2: Se dégager d'une chose ou d'une personne.
    3: S'échapper d'une source, en parlant d'une odeur, d'une lumière ou d'une chaleur.
    4: Se répandre de façon continue et impalpable, comme un parfum ou un charme.
    5: Se dégager d'un corps ; au figuré, tirer son origine d'une autorité. Plus que « provenir », il suggère que l'effet participe encore de sa source.
    6: En droit constitutionnel, procéder d'une autorité qui confère la légitimité, comme les pouvoirs publics procèdent de la nation souveraine.
    7: Découler d'une source. La tradition néoplatonicienne le dit des êtres qui procèdent de l'Un sans l'amoindrir, modèle rival de la création volontaire.
  childExample: Une bonne odeur de gâteau semble émaner de la cuisine.
  example: Dans ce tableau, la lumière paraît émaner de l'enfant lui-même.
  otherSenses:
    - { minLevel: 4, text: "Avoir pour auteur ou pour origine, en parlant d'un ordre, d'une demande ou d'un pouvoir." }
  plainEtymology: Vient d'un verbe latin qui veut dire « couler hors de ».
  etymology: Du latin emanare, « découler », de manare, « couler ».
  etymons: [{ dictId: latin, headword: emanare, meaning: découler }]
  synonyms: [provenir, sortir]
  family: [émanation]
- headword: emblème
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: ⚜️
  levels:
    1: Image qui représente un pays ou une équipe, comme le coq pour la France.
    2: Animal, objet ou dessin choisi pour représenter un groupe ou une idée.
    3: Figure symbolique attachée à une collectivité, à un métier ou à une notion.
    4: Signe visible dans lequel un groupe se reconnaît et auquel il attache sa fierté.
    5: Figure convenue représentant un groupe ou une idée. Toujours visuel et délibérément adopté, il a un sens plus fixe que le « symbole ».
    6: Figure symbolique ; à la Renaissance, genre lancé par Alciat, qui associe un titre, une gravure et une épigramme pour délivrer une leçon morale.
    7: Ornement incrusté dans l'Antiquité, il devient image porteuse de sens, puis signe de ralliement ; Durkheim montre, à propos du totem, qu'il contribue à faire exister le groupe.
  childExample: La feuille d'érable est l'emblème du Canada.
  example: François Ier fit sculpter partout à Chambord la salamandre, son emblème.
  plainEtymology: Vient d'un mot grec qui désignait un ornement fixé sur un objet.
  etymology: Du latin emblema, emprunté au grec ἔμβλημα, « ornement inséré ».
  etymons: [{ dictId: latin, headword: emblema, meaning: ornement rapporté }, { dictId: greek, headword: ἔμβλημα, meaning: ornement inséré }]
  synonyms: [symbole, insigne, attribut]
  family: [emblématique]
- headword: embobiner
  partOfSpeech: verb
  register: familiar
  minLevel: 3
  levels:
    1: Tromper quelqu'un avec de belles paroles, pour avoir son dessert par exemple.
    2: Obtenir ce qu'on veut de quelqu'un en lui racontant des histoires.
    3: Tromper ou gagner une personne par des discours flatteurs.
    4: Venir à bout de la méfiance de quelqu'un à force de bagout, pour un enjeu souvent modeste.
    5: Circonvenir par de belles paroles. Moins grave qu'« escroquer », le verbe insiste plus qu'« enjôler » sur la tromperie, et moins sur le charme.
    6: Tromper en parlant ; la sémantique y reconnaît l'image de la victime enveloppée, qu'on retrouve dans « rouler » et « entortiller ».
    7: Duper par des paroles. Ce sens paraît dû à l'altération d'un verbe plus ancien, que l'usage a rattaché à « bobine » et à l'image du fil enroulé.
  childExample: N'essaie pas de m'embobiner avec tes belles paroles, tu n'auras pas mon dessert !
  example: Il s'est laissé embobiner par le baratin du vendeur.
  otherSenses:
    - { minLevel: 3, text: "Enrouler un fil autour d'une bobine." }
  plainEtymology: Vient de « bobine », comme si l'on enroulait quelqu'un dans ses paroles.
  etymology: Dérivé de bobine ; le sens de « tromper » vient sans doute de l'altération d'un verbe plus ancien.
  synonyms: [enjôler, berner, tromper]
  family: [bobine, rembobiner]
- headword: émerger
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Sortir de l'eau, comme un rocher quand la mer descend.
    2: Apparaître au-dessus de la surface de l'eau.
    3: Sortir d'un liquide ou d'un milieu où l'on était plongé.
    4: Se dégager peu à peu d'une masse indistincte, jusqu'à devenir visible.
    5: S'élever hors de l'eau ; au figuré, commencer à se manifester. Le mouvement est graduel, alors que « surgir » est brusque.
    6: Apparaître à partir d'un fond ; dans l'étude des systèmes complexes, se dit d'une propriété d'ensemble née d'interactions entre des éléments qui ne la possèdent pas.
    7: Sortir de l'eau, à l'inverse d'« immerger » ; depuis G. H. Lewes, l'image sert à penser une nouveauté irréductible à la somme de ses causes.
  childExample: À marée basse, on voit les rochers émerger de l'eau.
  example: L'iceberg ne laisse émerger qu'un dixième de son volume.
  otherSenses:
    - { minLevel: 4, text: "Commencer à exister ou à se faire remarquer, en parlant d'une idée ou d'un talent." }
    - { register: familiar, minLevel: 3, text: "Sortir du sommeil." }
  plainEtymology: Vient d'un verbe latin qui veut dire « sortir de l'eau ».
  etymology: Du latin emergere, « sortir de l'eau », de mergere, « plonger ».
  etymons: [{ dictId: latin, headword: emergere, meaning: sortir de l'eau }]
  synonyms: [apparaître, sortir]
  family: [émergence, émergent, immerger, submerger]
- headword: émerveiller
  partOfSpeech: verb
  minLevel: 2
  emoji: 🤩
  levels:
    1: Faire dire « oh, que c'est beau ! », comme un feu d'artifice.
    2: Remplir quelqu'un d'étonnement et d'admiration.
    3: Inspirer une admiration vive, mêlée de surprise et de joie.
    4: Ravir au point de rendre à quelqu'un la fraîcheur d'un regard d'enfant.
    5: Frapper d'un étonnement heureux. « Éblouir » peut tromper et « fasciner » retient captif ; émerveiller ne comporte aucune ombre.
    6: Susciter un étonnement admiratif ; la poétique baroque, avec l'Italien Marino, en fait le but même du poète.
    7: L'ancienne langue y entendait tout étonnement devant le prodige, même effrayant ; comme « merveille », le verbe n'a gardé que la part de l'admiration.
  childExample: Ce feu d'artifice magnifique va émerveiller petits et grands.
  example: À quatre-vingts ans, elle sait encore s'émerveiller comme une enfant devant la beauté d'une fleur.
  plainEtymology: Vient du mot « merveille », une chose étonnante et très belle.
  etymology: Dérivé de merveille, issu du latin mirabilia, pluriel neutre de mirabilis, « admirable ».
  etymons: [{ dictId: latin, headword: mirabilis, meaning: admirable }]
  synonyms: [éblouir, enchanter, fasciner]
  family: [merveille, merveilleux, émerveillement]
- headword: éminent
  partOfSpeech: adjective
  minLevel: 5
  forms: [éminente]
  levels:
    1: Qui est parmi les meilleurs, comme un grand savant que tous respectent.
    2: Qui dépasse les autres par son savoir ou ses qualités.
    3: Qui est très au-dessus du niveau commun par le mérite ou le rang.
    4: D'une supériorité reconnue par ses pairs ; le mot sert aussi de politesse entre confrères.
    5: Qui s'élève au-dessus des autres en valeur. On peut l'être sans être « célèbre » ; le paronyme « imminent » se dit de ce qui va arriver.
    6: Supérieur ; dans l'ancien droit, qualifie le domaine que le seigneur conserve sur une terre, au-dessus du domaine utile de celui qui l'exploite.
    7: D'abord dit d'un lieu élevé, l'adjectif marque l'excellence ; pour les scolastiques, il qualifie le mode supérieur sous lequel une cause contient la perfection de son effet.
  childExample: Cet éminent savant est admiré par les chercheurs du monde entier.
  example: Je cède la parole à mon éminent confrère, dont les travaux font autorité.
  plainEtymology: Vient d'un verbe latin qui veut dire « dépasser, s'élever ».
  etymology: Du latin eminens, participe présent de eminere, « faire saillie ».
  etymons: [{ dictId: latin, headword: eminens, meaning: saillant }, { dictId: latin, headword: eminere, meaning: faire saillie }]
  synonyms: [remarquable, distingué, insigne]
  childSynonyms: [grand, excellent]
  family: [éminence, éminemment, prééminent]
- headword: émotion
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu ressens très fort, comme la joie, la peur ou la colère.
    2: Trouble que l'on ressent quand quelque chose nous touche.
    3: Réaction affective vive et passagère, accompagnée de manifestations physiques.
    4: Bouleversement soudain du corps et de l'esprit, que l'on oppose souvent à la raison.
    5: Réaction affective intense à un événement. Plus brève que le « sentiment », elle a un objet précis, à la différence de l'« humeur ».
    6: En psychologie, réponse brève à un événement jugé important, qui associe évaluation, modifications physiologiques, expression, tendance à l'action et vécu subjectif.
    7: Le mot a désigné l'agitation d'une foule autant que celle de l'âme ; il supplante « passion » au XIXe siècle, où William James y voit la perception de changements corporels.
  childExample: La joie est une émotion, comme la peur ou la colère.
  example: La voix brisée par l'émotion, la lauréate remercia ses parents.
  plainEtymology: Vient d'« émouvoir », qui voulait dire « mettre en mouvement ».
  etymology: Dérivé d'émouvoir d'après l'ancien motion, « mouvement », du latin motio.
  etymons: [{ dictId: latin, headword: motio, meaning: mouvement }]
  synonyms: [trouble, émoi]
  family: [émouvoir, émotif, émotionnel, ému]
- headword: empathie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Savoir se mettre à la place d'un ami pour comprendre son chagrin.
    2: Capacité à comprendre ce que ressent une autre personne.
    3: Faculté de percevoir les émotions d'autrui en adoptant son point de vue.
    4: Aptitude à saisir de l'intérieur ce qu'un autre éprouve, sans se confondre avec lui.
    5: Compréhension du vécu d'autrui. Elle n'implique par elle-même ni l'affection de la « sympathie » ni le désir de soulager propre à la « compassion ».
    6: En psychologie, accès aux états d'autrui, dont on distingue une composante affective, la résonance émotionnelle, et une composante cognitive, le changement de perspective.
    7: Le mot traduit l'allemand Einfühlung, qui désignait en esthétique la projection de soi dans les formes, avant que Theodor Lipps l'étende à la connaissance d'autrui.
  childExample: Lou sait se mettre à la place des autres, elle a beaucoup d'empathie.
  example: Dénué d'empathie, il est incapable d'imaginer ce que ressentent ses collègues.
  plainEtymology: Vient de mots grecs qui veulent dire « ressentir à l'intérieur ».
  etymology: De l'anglais empathy, formé sur le grec ἐν, « dans », et πάθος, « ce qu'on éprouve », pour traduire l'allemand Einfühlung.
  etymons: [{ dictId: greek, headword: πάθος, meaning: ce qu'on éprouve }]
  synonyms: [compréhension]
  family: [empathique, sympathie, antipathie]
- headword: empereur
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  forms: [impératrice]
  levels:
    1: Sorte de roi très puissant qui commande un immense pays, comme Napoléon.
    2: Souverain qui dirige un empire.
    3: Chef suprême d'un empire, qui règne souvent sur plusieurs peuples.
    4: Monarque dont le titre affirme une prééminence et rappelle, en Europe, l'héritage de Rome.
    5: Détenteur de la dignité impériale. Le « roi » est attaché à un peuple ou à un pays ; l'empereur prétend à une autorité qui les dépasse.
    6: En histoire romaine, prince qui, depuis Auguste, cumule commandement des armées, puissance tribunicienne et grand pontificat sous des apparences républicaines.
    7: Titre décerné par ses soldats au général romain victorieux, il devient celui du souverain suprême, relevé par Charlemagne en 800 et par Napoléon en 1804.
  childExample: Charlemagne a été couronné empereur en l'an 800.
  example: Auguste fut le premier empereur romain.
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui commande ».
  etymology: Du latin imperator, « général en chef », de imperare, « commander ».
  etymons: [{ dictId: latin, headword: imperator, meaning: général en chef }]
  synonyms: [souverain, monarque]
  family: [empire, impératrice, impérial]
- headword: emphase
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Façon de parler avec de grands mots et de grands gestes pour dire une chose simple.
    2: Manière de parler trop solennelle.
    3: Exagération pompeuse dans le ton, le style ou les gestes.
    4: Grandeur affectée de l'expression, hors de proportion avec le sujet.
    5: Enflure du ton ou du style. Elle peut tenir à la seule voix, alors que la « grandiloquence » réside dans le choix de grands mots.
    6: Insistance expressive ; en grammaire, sans nuance péjorative, mise en relief d'un constituant par dislocation ou par extraction, comme dans « c'est lui qui ».
    7: Chez Quintilien, figure qui laisse entendre plus qu'elle ne dit ; le français a renversé ce rapport pour nommer l'expression qui dit plus qu'il ne faut.
  childExample: « Voici le roi des gâteaux ! » annonce papa avec emphase, les bras levés.
  example: Le maire déclamait avec emphase des banalités sur le nouveau parking.
  plainEtymology: Vient d'un mot grec qui veut dire « action de faire voir ».
  etymology: Du latin emphasis, emprunté au grec ἔμφασις, « apparence, force expressive ».
  etymons: [{ dictId: latin, headword: emphasis, meaning: force expressive }, { dictId: greek, headword: ἔμφασις, meaning: apparence }]
  synonyms: [grandiloquence, enflure, pompe]
  childSynonyms: [exagération]
  family: [emphatique, emphatiquement]
- headword: emphatique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Plein de grands mots, comme dire « ô sublime tartine ! » au petit déjeuner.
    2: Qui s'exprime d'une façon trop solennelle.
    3: Qui est marqué par une exagération pompeuse du ton ou du style.
    4: Qui force le ton pour paraître grand, et sonne faux.
    5: Enflé dans l'expression. Le ton « solennel » convient à une circonstance grave ; le ton emphatique excède ce qu'elle demande.
    6: En linguistique, qui sert à insister, comme un accent ou une tournure ; se dit aussi des consonnes pharyngalisées de l'arabe.
    7: D'abord « fortement expressif », valeur que les philosophes gardent en parlant du sens fort d'un terme, l'adjectif blâme couramment l'enflure du discours.
  childExample: « Ô sublime tartine ! » s'écrie mon frère d'un ton emphatique.
  example: Gonflé de superlatifs et de grands mots, ce discours emphatique fit sourire l'assistance.
  plainEtymology: Vient d'un mot grec qui veut dire « expressif ».
  etymology: Du grec ἐμφατικός, « expressif », de la famille de ἔμφασις.
  etymons: [{ dictId: greek, headword: ἐμφατικός, meaning: expressif }]
  synonyms: [grandiloquent, pompeux, ampoulé]
  childSynonyms: [exagéré]
  family: [emphase, emphatiquement]
- headword: empire
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Immense ensemble de pays qui obéissent tous au même chef.
    2: Ensemble de territoires dirigés par un empereur ou par un seul État.
    3: Vaste État réunissant plusieurs peuples sous une même autorité.
    4: Ensemble politique né de la conquête, où un centre domine des territoires éloignés.
    5: Domination étendue sur des peuples divers ; au figuré, ascendant. Ses parties sont subordonnées, alors que celles d'une « fédération » sont égales en droit.
    6: En histoire comparée, formation politique expansive qui gouverne différemment des populations différentes, par contraste avec l'État-nation, qui vise l'homogénéité.
    7: Le latin désignait le pouvoir de commander avant le territoire où il s'exerce ; ce premier sens survit dans « l'empire sur soi » ou celui des passions.
  childExample: En conquérant de nombreux pays, les Romains ont bâti un immense empire.
  example: Charles Quint régnait sur un empire où le soleil ne se couchait jamais.
  otherSenses:
    - { minLevel: 3, text: "Régime politique dont le chef est un empereur." }
    - { minLevel: 4, text: "Très puissant groupe d'entreprises." }
    - { register: formal, minLevel: 5, text: "Influence dominante exercée par une personne, un sentiment ou une substance." }
  plainEtymology: Vient d'un mot latin qui veut dire « pouvoir de commander ».
  etymology: Du latin imperium, « commandement, pouvoir suprême ».
  etymons: [{ dictId: latin, headword: imperium, meaning: commandement }]
  family: [empereur, impérial, impérialisme]
- headword: empirisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Idée qu'on apprend tout en regardant, en touchant et en essayant.
    2: Idée que tout ce que nous savons vient de l'expérience.
    3: Doctrine selon laquelle nos connaissances proviennent de l'expérience sensible.
    4: Philosophie qui refuse les idées innées et fonde le savoir sur l'observation, contre le rationalisme.
    5: Doctrine faisant dériver la connaissance de l'expérience ; péjorativement, pratique sans théorie. Il regarde l'origine des idées, quand le « pragmatisme » regarde leurs effets.
    6: En théorie de la connaissance, thèse de Locke et de Hume sur l'origine sensible des idées, que le cercle de Vienne reformule en critère de signification.
    7: D'abord médecine fondée sur la seule observation, longtemps synonyme de charlatanisme, il devient, surtout après Kant, le nom des philosophies de l'expérience.
  childExample: Selon l'empirisme, tout ce que tu sais vient de ce que tu as vu, entendu ou touché.
  example: Contre les idées innées, l'empirisme de Locke fait dériver tout savoir de l'expérience.
  otherSenses:
    - { minLevel: 5, text: "Méthode qui procède par tâtonnements, sans s'appuyer sur une théorie." }
  plainEtymology: Vient d'un mot grec qui veut dire « expérience ».
  etymology: Dérivé d'empirique, qui remonte au grec ἐμπειρία, « expérience ».
  etymons: [{ dictId: greek, headword: ἐμπειρία, meaning: expérience }]
  family: [empirique, empiriste, empiriquement]
- headword: émulation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Envie de faire aussi bien qu'un ami, comme courir plus vite en le voyant courir.
    2: Envie d'égaler ou de dépasser les autres, qui pousse à progresser.
    3: Sentiment qui porte à rivaliser de mérite ou d'efforts avec autrui.
    4: Rivalité sans hostilité, qui élève le niveau de tous.
    5: Désir d'égaler un mérite reconnu. L'« envie » voudrait abaisser le rival ; l'émulation cherche à se hausser jusqu'à lui.
    6: En histoire de l'éducation, stimulation des élèves par la rivalité, que les collèges jésuites organisaient en camps, classements et distributions de prix.
    7: Rivalité généreuse, qu'Aristote tient pour une passion d'honnêtes gens ; les humanistes en font le degré supérieur de l'imitation, où l'on cherche à surpasser son modèle.
  childExample: Chacun veut lire aussi bien que son voisin, et cette émulation fait progresser la classe.
  example: Loin de toute jalousie, une saine émulation règne entre les deux laboratoires.
  otherSenses:
    - { minLevel: 5, text: "En informatique, imitation du fonctionnement d'une machine par une autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « désir d'égaler ».
  etymology: Du latin aemulatio, « désir d'égaler », de aemulus, « rival ».
  etymons: [{ dictId: latin, headword: aemulatio, meaning: désir d'égaler }]
  synonyms: [compétition, rivalité]
  family: [émule, émuler, émulateur]
- headword: encenser
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Couvrir quelqu'un de compliments, comme un champion après sa victoire.
    2: Dire énormément de bien de quelqu'un.
    3: Honorer une personne ou une œuvre de louanges très vives.
    4: Louer sans mesure ni esprit critique, par enthousiasme ou par flatterie.
    5: Honorer en brûlant de l'encens ; au figuré, porter aux nues. Il ajoute à « louer » l'idée d'un culte rendu à une idole.
    6: Rendre un hommage appuyé ; dans la liturgie, balancer l'encensoir devant l'autel, l'Évangile, les fidèles ou un défunt en signe d'honneur.
    7: Louer à l'excès, en offrant à un homme le parfum dû aux dieux ; la langue classique appelait couramment « encens » la flatterie des courtisans.
  childExample: Depuis sa victoire, les journaux ne cessent d'encenser la championne et de chanter sa gloire.
  example: La critique, qui l'éreintait hier, s'accorde aujourd'hui à l'encenser.
  otherSenses:
    - { minLevel: 5, text: "Honorer par la fumée de l'encens, au cours d'une cérémonie." }
  plainEtymology: Vient de « encens », un parfum que l'on brûle pour honorer les dieux.
  etymology: Dérivé d'encens, du latin chrétien incensum, « ce qui est brûlé », de incendere.
  etymons: [{ dictId: latin, headword: incensum, meaning: encens }, { dictId: latin, headword: incendere, meaning: brûler }]
  synonyms: [louer, glorifier, flatter]
  childSynonyms: [complimenter]
  family: [encens, encensoir, encensement]
- headword: encourager
  partOfSpeech: verb
  minLevel: 2
  emoji: 📣
  levels:
    1: Dire « vas-y, tu vas y arriver ! » à quelqu'un.
    2: Donner à quelqu'un la force et l'envie de continuer.
    3: Inspirer du courage à une personne ou l'inciter à agir.
    4: Soutenir un effort en témoignant sa confiance dans sa réussite.
    5: Affermir quelqu'un dans son effort ; par extension, favoriser une activité. On « félicite » pour un résultat acquis, on encourage en vue d'un résultat à venir.
    6: En politique économique, rendre une conduite plus attrayante par des aides ou des avantages fiscaux, sans l'imposer.
    7: Donner du cœur. Dit des personnes, le verbe s'étend au XVIIIe siècle aux arts, au commerce et à l'agriculture, que l'État entend faire prospérer.
  childExample: Nous crions « allez, allez ! » pour encourager notre équipe.
  example: Le public s'est massé le long du col pour encourager les coureurs épuisés.
  otherSenses:
    - { minLevel: 3, text: "Aider une activité à se développer." }
  plainEtymology: Vient du mot « courage » ; c'est donner du courage.
  etymology: Formé de en- et de courage, dérivé de cœur, du latin cor.
  etymons: [{ dictId: latin, headword: cor, meaning: cœur }]
  synonyms: [soutenir, stimuler, inciter]
  family: [courage, encouragement, encourageant, décourager]
- headword: endémique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Se dit d'une maladie qui reste toujours dans le même pays, année après année.
    2: Qui est présent en permanence dans une région.
    3: Se dit d'une maladie qui sévit de façon constante dans une population.
    4: Si durablement installé qu'on finit par le tenir pour normal, en parlant d'un mal.
    5: Qui sévit en permanence dans un lieu ; au figuré, se dit du chômage ou de la corruption. « Épidémique » désigne au contraire une flambée.
    6: Propre à un lieu ; l'épidémiologie le dit d'une infection qui s'y maintient sans apport extérieur, la biogéographie d'une espèce qu'on ne trouve nulle part ailleurs.
    7: Attaché à un pays. Héritée de la médecine grecque, qui liait les maladies aux lieux, la notion passe en botanique avec Augustin Pyramus de Candolle.
  childExample: Cette maladie est endémique dans la région, elle n'en disparaît jamais.
  example: Le paludisme sévit à l'état endémique dans de nombreux pays tropicaux.
  otherSenses:
    - { minLevel: 4, text: "Se dit d'une espèce qui ne vit naturellement que dans une région donnée." }
  plainEtymology: Vient d'un mot grec qui veut dire « qui reste dans le pays ».
  etymology: Dérivé d'endémie, formé sur le grec ἔνδημος, « du pays », de δῆμος, « peuple, pays ».
  etymons: [{ dictId: greek, headword: ἔνδημος, meaning: du pays }, { dictId: greek, headword: δῆμος, meaning: peuple }]
  synonyms: [chronique, permanent]
  family: [endémie, endémisme, épidémie]
- headword: endiguer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Empêcher une chose de se répandre, comme un mur retient l'eau d'une rivière.
    2: Arrêter la progression de quelque chose de dangereux.
    3: Contenir un phénomène qui menace de s'étendre.
    4: Faire obstacle à une force envahissante, sans prétendre en supprimer la cause.
    5: Retenir des eaux par des digues ; au figuré, contenir un mal. On le borne, alors qu'« éradiquer » le fait disparaître.
    6: En géopolitique, empêcher l'expansion d'une puissance, selon la stratégie que George Kennan préconisa en 1947 face à l'Union soviétique.
    7: Contenir comme un flot. Venu de l'hydraulique, le verbe présente son objet comme une force naturelle et aveugle, image que Machiavel appliquait déjà à la fortune.
  childExample: On se lave les mains pour endiguer l'épidémie et l'empêcher de s'étendre.
  example: Le service d'ordre ne parvenait plus à endiguer le flot des manifestants.
  otherSenses:
    - { minLevel: 4, text: "Retenir un cours d'eau ou la mer au moyen de digues." }
  plainEtymology: Vient de « digue », le mur qui retient l'eau.
  etymology: Formé de en- et de digue, emprunté au moyen néerlandais dijc.
  synonyms: [contenir, enrayer, juguler]
  childSynonyms: [freiner, retenir]
  family: [digue, endiguement]
- headword: enfreindre
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Faire ce qu'une règle interdit, comme passer au feu rouge.
    2: Ne pas respecter une loi ou une règle.
    3: Agir contrairement à une loi, à un ordre ou à un engagement.
    4: Manquer à une prescription, sciemment ou non, et s'exposer ainsi à une sanction.
    5: Ne pas observer une règle. Le verbe constate le manquement, sans le défi que suggère « transgresser » ni la gravité de « violer ».
    6: En droit pénal français, violer une prescription légale ; l'acte constitue, selon sa gravité, une contravention, un délit ou un crime.
    7: Violer une règle, proprement la briser ; le verbe a perdu tout sens matériel, comme « infraction », tandis qu'« effraction » et « fracture » l'ont gardé.
  childExample: Toucher le ballon avec la main, c'est enfreindre les règles du football.
  example: Antigone choisit d'enfreindre l'interdit de Créon pour ensevelir son frère.
  plainEtymology: Vient d'un verbe latin qui veut dire « briser ».
  etymology: Du latin infringere, « briser », de frangere, « casser ».
  etymons: [{ dictId: latin, headword: infringere, meaning: briser }]
  synonyms: [transgresser, violer, contrevenir]
  childSynonyms: [désobéir]
  family: [infraction]
- headword: engendrer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Faire arriver autre chose, comme un mensonge qui amène une dispute.
    2: Être la cause de quelque chose.
    3: Faire naître, avoir pour effet.
    4: Produire un effet qui sort de sa cause comme par filiation.
    5: Donner la vie ; au figuré, faire naître. Il suggère une production interne et progressive, là où « provoquer » évoque un déclenchement.
    6: En mathématiques, produire une structure entière à partir de quelques éléments, comme des vecteurs dont les combinaisons donnent tout un espace.
    7: Produire un être de même nature que soi, puis causer ; le symbole de Nicée oppose ce verbe à « créer » pour dire l'origine du Fils.
  childExample: Un petit mensonge peut engendrer de gros ennuis.
  example: La violence ne fait qu'engendrer la violence.
  otherSenses:
    - { minLevel: 4, text: "Donner la vie à un enfant." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire naître ».
  etymology: Du latin ingenerare, « faire naître », qui remonte à genus, « naissance, espèce ».
  etymons: [{ dictId: latin, headword: ingenerare, meaning: faire naître }, { dictId: latin, headword: genus, meaning: naissance }]
  synonyms: [causer, produire, entraîner]
  family: [engendrement, génération, générer]
- headword: engloutir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Avaler très vite, presque sans mâcher, comme un ogre.
    2: Avaler beaucoup de nourriture en très peu de temps.
    3: Absorber gloutonnement, d'un seul coup.
    4: Avaler avec une avidité qui fait tout disparaître sans rien savourer.
    5: Avaler tout entier ; au figuré, faire disparaître dans un gouffre. Ce qui est « submergé » peut reparaître ; ce qui est englouti semble perdu.
    6: Avaler d'un coup ; en mythologie, c'est l'acte du monstre qui absorbe le héros sans le détruire, comme Jonas, figure d'une mort suivie de renaissance.
    7: Avaler, d'après le même radical que « glouton » ; appliqué à la mer et à la terre, le verbe prête un gosier aux abîmes, comme dans le récit de l'Atlantide.
  childExample: L'ogre peut engloutir un poulet entier en une seule bouchée.
  example: Pressé, il se contenta d'engloutir son sandwich sans même le mâcher.
  otherSenses:
    - { minLevel: 3, text: "Faire disparaître sous l'eau ou sous la terre." }
    - { minLevel: 4, text: "Dépenser entièrement une grosse somme." }
  plainEtymology: Vient d'un verbe latin qui veut dire « avaler », de la famille de « glouton ».
  etymology: Du bas latin ingluttire, de gluttire, « avaler ».
  etymons: [{ dictId: latin, headword: gluttire, meaning: avaler }]
  synonyms: [avaler, dévorer, ingurgiter]
  family: [engloutissement, glouton, déglutir]
- headword: engouement
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Moment où tout le monde adore soudain la même chose, comme un nouveau jeu.
    2: Goût très vif et soudain pour quelque chose.
    3: Admiration subite et souvent passagère pour une personne ou une chose.
    4: Enthousiasme peu réfléchi, qui se propage vite et retombe de même.
    5: Faveur soudaine et excessive. Il n'a ni la profondeur ni la durée de la « passion », et précède souvent la « mode », qui en fait une norme.
    6: En sociologie des comportements collectifs, adoption rapide et contagieuse d'un objet ou d'une pratique, qui peut nourrir sur les marchés une bulle spéculative.
    7: Le mot a désigné l'obstruction du gosier ou d'un organe ; l'image de celui qui s'étouffe par avidité a conduit au sens d'admiration excessive.
  childExample: Toute l'école veut soudain ces cartes, mais cet engouement ne durera pas.
  example: La série a suscité un engouement soudain pour les échecs.
  plainEtymology: Vient de « s'engouer », qui voulait dire « s'étouffer en mangeant trop vite ».
  etymology: Dérivé d'engouer, « obstruer le gosier », mot dialectal de même radical que gaver.
  synonyms: [emballement, enthousiasme, toquade]
  family: [engouer]
- headword: énigmatique
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Difficile à comprendre, comme une devinette.
    2: Qui est mystérieux et donne envie de chercher à comprendre.
    3: Dont le sens est caché et demande à être deviné.
    4: Qui intrigue en laissant pressentir un secret sans le livrer.
    5: Qui tient de l'énigme ; d'une personne, impénétrable. Un propos « obscur » peut n'être que confus, tandis qu'un propos énigmatique promet une clé.
    6: En rhétorique, qualifie une allégorie si obscure qu'elle exige un déchiffrement, à la manière des réponses d'oracle.
    7: Qui dit en cachant. Le grec y voyait la manière d'Héraclite ; l'adjectif s'est étendu des paroles aux visages, dont la Joconde est devenue le type.
  childExample: Le pirate a laissé un message énigmatique, qui ressemble à une devinette.
  example: Nul n'a percé le secret du sourire énigmatique de la Joconde.
  plainEtymology: Vient d'un mot grec qui veut dire « parole obscure, devinette ».
  etymology: Du bas latin aenigmaticus, qui remonte au grec αἴνιγμα, « parole obscure ».
  etymons: [{ dictId: latin, headword: aenigmaticus, meaning: obscur }, { dictId: greek, headword: αἴνιγμα, meaning: parole obscure }]
  synonyms: [mystérieux, obscur, sibyllin]
  family: [énigme, énigmatiquement]
- headword: enquiquiner
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  levels:
    1: Embêter quelqu'un sans arrêt, comme un petit frère qui t'empêche de lire.
    2: Agacer ou déranger quelqu'un.
    3: Importuner par de petites contrariétés répétées.
    4: Ennuyer sans gravité ; le mot exprime un agacement qui reste bon enfant.
    5: Importuner ; au pronominal, s'ennuyer ou se donner du mal. Bien plus léger que « harceler », il n'implique pas le jeu comme « taquiner ».
    6: Importuner ; la sociolinguistique y voit un euphémisme, qui tient lieu d'un verbe grossier dont il garde l'initiale et les constructions.
    7: Agacer. Né dans la langue populaire du XIXe siècle, le verbe doit à son redoublement enfantin d'avoir perdu toute rudesse, jusqu'à paraître un peu suranné.
  childExample: Arrête de m'enquiquiner, je voudrais lire tranquillement !
  example: Ce voisin tatillon vient encore nous enquiquiner pour une histoire de haie.
  plainEtymology: Vient peut-être de « kiki », un mot amusant pour dire « cou ».
  etymology: Origine incertaine ; probablement formé sur quiqui ou kiki, « cou, gorge » en langue populaire.
  synonyms: [embêter, agacer, importuner]
  family: [enquiquineur, enquiquinant, enquiquinement]
- headword: entéléchie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: État d'une chose devenue tout ce qu'elle pouvait être, comme le gland devenu chêne.
    2: État d'un être qui a atteint son plein développement.
    3: En philosophie, état d'un être entièrement réalisé.
    4: Accomplissement de ce qui n'existait d'abord qu'à l'état de possibilité.
    5: Réalisation achevée, par opposition à la « puissance ». Proche de l'« acte », le terme insiste sur la fin atteinte plutôt que sur l'activité.
    6: Chez Aristote, état de ce qui possède sa fin ; l'âme est en ce sens la réalisation première d'un corps naturel ayant la vie en puissance.
    7: Forgé par Aristote pour l'être accompli, le mot désigne chez Leibniz la monade en tant qu'elle se suffit, puis chez Hans Driesch un principe vital.
  childExample: Devenu un grand chêne, le petit gland a atteint son entéléchie.
  example: Aristote définit l'âme comme l'entéléchie première d'un corps organisé.
  plainEtymology: Vient d'un mot grec inventé par Aristote pour dire « qui a atteint son but ».
  etymology: Par le bas latin, du grec ἐντελέχεια, « accomplissement », où l'on reconnaît τέλος, « fin », et ἔχω, « avoir ».
  etymons: [{ dictId: greek, headword: ἐντελέχεια, meaning: accomplissement }, { dictId: greek, headword: τέλος, meaning: fin }]
  synonyms: [accomplissement, acte]
- headword: entendement
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Ce qui, dans ta tête, te permet de comprendre une explication.
    2: Capacité de comprendre.
    3: Faculté par laquelle l'esprit conçoit et comprend.
    4: Pouvoir de former des idées et de juger, distingué des sens et de l'imagination.
    5: Faculté de comprendre, considérée comme commune à tous les hommes, alors que l'« intelligence » se dit aussi d'une aptitude individuelle et variable.
    6: Chez Kant, faculté de juger au moyen de concepts, qui unifie les données de la sensibilité, tandis que la raison vise l'inconditionné.
    7: Faculté de comprendre, nommée d'après l'ancien sens d'« entendre » ; le mot a traduit l'intellectus latin, l'understanding de Locke et le Verstand allemand.
  childExample: Je n'arrive pas à comprendre que l'univers soit si grand, cela dépasse mon entendement.
  example: Locke a consacré un célèbre essai à l'entendement humain.
  plainEtymology: Vient du verbe « entendre », qui voulait dire autrefois « comprendre ».
  etymology: Dérivé d'entendre, « comprendre », du latin intendere, « tendre vers ».
  etymons: [{ dictId: latin, headword: intendere, meaning: tendre vers }]
  synonyms: [intellect, intelligence, compréhension]
  family: [entendre, entente, malentendu]
- headword: entériner
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Dire un dernier oui à un choix déjà fait, comme le directeur qui signe pour la sortie.
    2: Rendre officielle une décision déjà prise.
    3: Rendre un acte définitif en l'approuvant officiellement.
    4: Consacrer ce qui a été décidé ailleurs, souvent sans véritable discussion.
    5: Valider un acte ; par extension, admettre un état de fait. « Ratifier » engage celui qui approuve, alors qu'entériner se borne volontiers à enregistrer.
    6: En procédure, donner force juridique à un accord ou aux conclusions d'un expert, que le juge fait siens par sa décision.
    7: Proprement rendre entier, donc parfaire un acte ; sous l'Ancien Régime, les cours validaient ainsi les lettres de grâce, après les avoir vérifiées.
  childExample: Nous avons déjà choisi la sortie, le directeur n'a plus qu'à entériner notre décision.
  example: L'assemblée s'est bornée à entériner un accord conclu en coulisses.
  plainEtymology: Vient d'un vieux mot qui voulait dire « entier, complet ».
  etymology: De l'ancien français enterin, « complet », dérivé d'entier, du latin integer.
  etymons: [{ dictId: latin, headword: integer, meaning: entier }]
  synonyms: [ratifier, valider, homologuer]
  childSynonyms: [confirmer]
  family: [entérinement, entier]
- headword: enthousiasme
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Grande joie qui donne envie de crier « youpi ! » et de commencer tout de suite.
    2: Joie très vive qui pousse à agir ou à admirer.
    3: Émotion intense et joyeuse, qui porte à l'admiration ou à l'action.
    4: Élan communicatif pour une cause ou une œuvre, qui peut faire taire l'esprit critique.
    5: Exaltation joyeuse pour un objet. Il se répand au-dehors, tandis que la « ferveur » est plus recueillie et plus constante.
    6: En poétique, transport de l'inspiration ; dans l'Ion de Platon, il passe du dieu au poète, puis à l'auditeur, comme la force d'un aimant.
    7: Possession divine en grec, il fut suspect de fanatisme aux yeux de Locke, avant d'être réhabilité par Mme de Staël et de s'affaiblir en ardeur joyeuse.
  childExample: « Youpi, la piscine ! » crient les enfants avec enthousiasme.
  example: Ce but de dernière minute souleva l'enthousiasme du stade.
  plainEtymology: Vient d'un mot grec qui veut dire « avoir un dieu en soi ».
  etymology: Du grec ἐνθουσιασμός, « possession divine », qui remonte à θεός, « dieu ».
  etymons: [{ dictId: greek, headword: ἐνθουσιασμός, meaning: possession divine }, { dictId: greek, headword: θεός, meaning: dieu }]
  synonyms: [ardeur, entrain, exaltation]
  childSynonyms: [joie]
  family: [enthousiaste, enthousiasmer, enthousiasmant]
- headword: entourloupe
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 4
  levels:
    1: Vilain tour, comme échanger un paquet de bonbons vide contre un plein.
    2: Mauvais tour joué à quelqu'un pour le tromper.
    3: Manœuvre sournoise destinée à tromper quelqu'un à son désavantage.
    4: Petite malhonnêteté habile, que l'on dénonce avec plus d'agacement que d'indignation.
    5: Tour déloyal. Plus intéressée que la « farce », elle n'a pas la gravité pénale de l'« escroquerie ».
    6: Manœuvre trompeuse ; dans la polémique politique, le mot dénonce un artifice de procédure ou de comptabilité sans avoir à en affirmer l'illégalité.
    7: Mauvais tour. Création argotique du XXe siècle, le mot étoffe plaisamment « tour », comme sa variante « entourloupette », qui atténue encore la faute.
  childExample: Il m'a échangé un paquet vide contre mes billes, quelle entourloupe !
  example: Ce contrat est trop beau pour être honnête, je flaire une entourloupe.
  plainEtymology: C'est un mot inventé pour rire, sans doute à partir de « tour », comme dans « jouer un tour ».
  etymology: Formation plaisante du XXe siècle, probablement sur tour, « ruse », peut-être avec l'influence de turlupiner.
  synonyms: [ruse, tromperie, arnaque]
  family: [entourloupette, entourlouper]
- headword: entrave
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qui empêche d'avancer, comme une corde attachée aux pieds.
    2: Ce qui gêne quelqu'un et l'empêche d'agir librement.
    3: Obstacle qui retient ou limite une action, une liberté.
    4: Contrainte ressentie comme injustifiée, dont on aspire à se délivrer.
    5: Lien mis aux jambes d'un animal ; au figuré, gêne. L'« obstacle » se dresse sur la route, tandis que l'entrave tient à celui qui marche.
    6: En droit, fait de gêner l'exercice d'une liberté ou d'une institution ; c'est un délit lorsqu'elle vise les représentants du personnel.
    7: Lien du bétail devenu figure de toute contrainte, le mot sert aux économistes libéraux contre les règlements, et suppose une liberté conçue comme mouvement non empêché.
  childExample: Sa timidité est une entrave, elle le retient d'aller vers les autres.
  example: La censure constitue une grave entrave à la liberté de la presse.
  otherSenses:
    - { minLevel: 4, text: "Lien que l'on fixe aux jambes d'un animal pour gêner sa marche." }
  plainEtymology: Vient d'« entraver », retenir un animal avec une pièce de bois.
  etymology: Tiré d'entraver, que l'on rattache au latin trabs, « poutre ».
  etymons: [{ dictId: latin, headword: trabs, meaning: poutre }]
  synonyms: [obstacle, frein, gêne]
  family: [entraver, désentraver]
- headword: entraver
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Empêcher de bien avancer, comme un arbre tombé en travers de la route.
    2: Gêner un mouvement ou une action.
    3: Mettre obstacle au déroulement ou au progrès de quelque chose.
    4: Freiner une action par des difficultés répétées, souvent à dessein.
    5: Lier les jambes d'un animal ; au figuré, gêner. L'action reste possible, quoique ralentie, alors qu'« empêcher » la supprime.
    6: En droit européen, gêner les échanges entre États membres, ne fût-ce qu'indirectement ou potentiellement, selon la formule de l'arrêt Dassonville.
    7: Gêner, à l'origine en fixant une pièce de bois aux pieds d'une bête ; « empêcher » et « empêtrer » viennent d'images semblables, aujourd'hui effacées.
  childExample: Cette lourde armure va entraver les mouvements du chevalier.
  example: On l'accuse d'avoir détruit des preuves pour entraver l'enquête.
  otherSenses:
    - { minLevel: 4, text: "Attacher les jambes d'un animal pour qu'il ne s'éloigne pas." }
  plainEtymology: Vient d'un mot latin qui veut dire « poutre », car on retenait les bêtes avec du bois.
  etymology: Formé, peut-être par l'occitan, sur un descendant du latin trabs, « poutre ».
  etymons: [{ dictId: latin, headword: trabs, meaning: poutre }]
  synonyms: [gêner, freiner, contrarier]
  family: [entrave, désentraver]
- headword: entremise
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Aide de quelqu'un qui fait le lien, comme un ami qui porte ton message.
    2: Aide d'une personne qui en met deux autres en relation.
    3: Action de servir d'intermédiaire dans une affaire.
    4: Intervention, souvent discrète, d'un tiers qui facilite une rencontre ou un accord.
    5: Action d'un tiers qui rapproche deux parties. Elle ne suppose pas de conflit, au contraire de la « médiation », ni de prière, comme l'« intercession ».
    6: En droit commercial, activité du courtier ou de l'agent immobilier, qui rapproche des contractants sans être lui-même partie au contrat.
    7: Action de se mettre entre deux parties ; le nom, presque figé dans une locution, a échappé au discrédit qui frappe « entremetteur ».
  childExample: J'ai fait passer mon message à Léa par l'entremise de son frère.
  example: Il a obtenu ce rendez-vous par l'entremise d'un ami commun.
  plainEtymology: Vient de « s'entremettre », se mettre entre deux personnes pour les aider.
  etymology: Participe passé féminin d'entremettre, formé d'entre et de mettre, du latin mittere, « envoyer ».
  etymons: [{ dictId: latin, headword: mittere, meaning: envoyer }]
  synonyms: [intermédiaire, médiation, truchement]
  childSynonyms: [aide]
  family: [entremettre, entremetteur]
- headword: entreprendre
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Se lancer dans un grand travail, comme construire une cabane.
    2: Commencer quelque chose de long ou de difficile.
    3: Se mettre à exécuter un projet que l'on a décidé.
    4: S'engager de sa propre initiative dans une action dont l'issue est incertaine.
    5: Commencer l'exécution d'un dessein. Le verbe suppose une volonté et une tâche d'ampleur, que « commencer » n'implique pas.
    6: En économie, lancer une activité en en assumant l'incertitude ; la liberté de le faire a, en France, valeur constitutionnelle.
    7: Prendre en main une tâche. Le verbe a aussi signifié attaquer ou empiéter, valeur offensive qui subsiste quand on « entreprend » quelqu'un sur un sujet.
  childExample: Les explorateurs vont entreprendre un long voyage vers le pôle Nord.
  example: La commune hésite à entreprendre des travaux d'une telle ampleur.
  otherSenses:
    - { minLevel: 4, text: "Créer et développer une activité économique." }
    - { minLevel: 5, text: "Aborder quelqu'un avec insistance pour le convaincre." }
  plainEtymology: Vient de « entre » et de « prendre » ; c'est prendre un travail en main.
  etymology: Formé d'entre et de prendre, du latin prehendere, « saisir ».
  etymons: [{ dictId: latin, headword: prehendere, meaning: saisir }]
  synonyms: [commencer, engager, entamer]
  family: [entreprise, entrepreneur, entreprenant]
- headword: entropie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Mesure du désordre, qui grandit quand des billes bien triées se mélangent.
    2: Nombre qui indique, en sciences, à quel point les choses sont mélangées.
    3: Grandeur physique qui mesure le désordre d'un système.
    4: Mesure de la dispersion de l'énergie, dont la croissance rend les transformations irréversibles.
    5: Grandeur qui ne peut décroître dans un système isolé, alors que l'« énergie » s'y conserve ; au figuré, tendance à la désorganisation.
    6: En physique statistique, grandeur proportionnelle au logarithme du nombre d'états microscopiques compatibles avec l'état observé d'un système.
    7: Nommée par Clausius en 1865 sur le modèle d'« énergie », cette mesure de l'irréversibilité devient probabiliste avec Boltzmann, puis mesure de l'incertitude d'un message avec Shannon.
  childExample: Quand le lait se mélange au chocolat, le désordre grandit, les savants disent que l'entropie augmente.
  example: Selon le second principe de la thermodynamique, l'entropie d'un système isolé ne diminue jamais.
  plainEtymology: Vient d'un mot grec qui veut dire « transformation ».
  etymology: De l'allemand Entropie, formé par Clausius sur le grec τροπή, « tour, changement ».
  etymons: [{ dictId: greek, headword: τροπή, meaning: changement }]
  synonyms: [désordre]
  family: [entropique, néguentropie]
- headword: environnement
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🌳
  levels:
    1: Tout ce qui nous entoure, comme l'air, l'eau, les plantes et les animaux.
    2: Milieu dans lequel vivent les humains, les animaux et les plantes.
    3: Ensemble des éléments naturels et artificiels qui entourent les êtres vivants.
    4: Cadre de la vie, considéré comme un bien commun que l'activité humaine menace.
    5: Ensemble des conditions extérieures d'une vie ou d'une activité. Il se définit toujours par rapport à un centre, ce que ne fait pas la « nature ».
    6: En droit, ensemble des milieux, ressources et espèces protégés comme patrimoine commun ; une charte lui donne en France rang constitutionnel depuis 2005.
    7: Ancien nom de l'action d'entourer, le mot revient par l'anglais au XXe siècle et concurrence « milieu » ; la France lui consacre un ministère en 1971.
  childExample: Trier ses déchets aide à protéger l'environnement.
  example: Les rejets de cette usine nuisent gravement à l'environnement.
  otherSenses:
    - { minLevel: 3, text: "Entourage et conditions dans lesquels une personne vit ou travaille." }
  plainEtymology: Vient du verbe « environner », qui veut dire « entourer ».
  etymology: Dérivé d'environner, d'environ, « autour » ; le sens écologique doit beaucoup à l'anglais environment.
  synonyms: [milieu, cadre de vie]
  childSynonyms: [nature]
  family: [environner, environnemental, environ]
- headword: envoûter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Jeter un sort à quelqu'un pour le commander, comme une sorcière.
    2: Mettre quelqu'un sous son pouvoir par la magie.
    3: Soumettre une personne à un sortilège qui la prive de sa volonté.
    4: Exercer sur quelqu'un une emprise magique, ou un attrait si fort qu'il paraît tel.
    5: Soumettre à un maléfice ; au figuré, captiver. L'emprise est plus profonde et plus trouble que celle que dit « charmer ».
    6: En anthropologie, agir à distance sur une personne à travers son effigie, cas type de ce que Frazer nomme magie par similitude.
    7: Ensorceler au moyen d'une figure de cire, appelée « vout » en ancien français ; sans rapport avec « voûte », le verbe est passé du maléfice à la séduction.
  childExample: La sorcière prépare un sortilège pour envoûter le prince.
  example: On l'accusa d'avoir percé une figurine de cire pour envoûter le roi.
  otherSenses:
    - { minLevel: 3, text: "Séduire de façon irrésistible, en parlant d'une voix, d'une musique ou d'un lieu." }
  plainEtymology: Vient d'un vieux mot pour « visage », car les sorciers fabriquaient une poupée ressemblant à leur victime.
  etymology: De l'ancien français volt, vout, « visage, effigie », du latin vultus, « visage ».
  etymons: [{ dictId: latin, headword: vultus, meaning: visage }]
  synonyms: [ensorceler, enchanter]
  family: [envoûtement, envoûtant, envoûteur]
- headword: enzyme
  partOfSpeech: noun
  gender: both
  minLevel: 5
  levels:
    1: Minuscule outil de ton corps, qui aide par exemple à digérer le pain.
    2: Substance fabriquée par un être vivant pour en transformer d'autres plus vite.
    3: Protéine qui accélère une réaction chimique dans un organisme.
    4: Catalyseur biologique spécifique d'une réaction, sensible à la température et à l'acidité.
    5: Protéine qui catalyse une réaction sans être consommée. Elle transforme elle-même son substrat, alors que l'« hormone » transmet un signal.
    6: En biochimie, macromolécule dont le site actif fixe un substrat et abaisse l'énergie d'activation d'une réaction, sans en déplacer l'équilibre.
    7: Catalyseur du vivant, nommé par Wilhelm Kühne d'après le levain ; en obtenant une fermentation sans cellules, Buchner montra en 1897 qu'aucune force vitale n'y était requise.
  childExample: Dans ta salive, une enzyme commence déjà à digérer le pain.
  example: La lactase est l'enzyme qui catalyse la dégradation du lactose.
  plainEtymology: Vient de mots grecs qui veulent dire « dans le levain ».
  etymology: De l'allemand Enzym, formé sur le grec ἐν, « dans », et ζύμη, « levain ».
  etymons: [{ dictId: greek, headword: ζύμη, meaning: levain }]
  synonyms: [biocatalyseur]
  family: [enzymatique, enzymologie, coenzyme]
- headword: épanouir
  partOfSpeech: verb
  minLevel: 4
  emoji: 🌸
  levels:
    1: Ouvrir tout grand ses pétales, comme une rose au soleil.
    2: Faire s'ouvrir une fleur ; avec « se », s'ouvrir complètement.
    3: Déployer ses pétales, surtout à la forme pronominale ; amener à son plein développement.
    4: Porter une fleur, un visage ou un être à sa plénitude, avec une idée de bonheur visible.
    5: Ouvrir pleinement une fleur ; au figuré, une personnalité. Il ajoute à « développer » l'harmonie et la joie d'une croissance venue de l'intérieur.
    6: Déployer pleinement ; en éthique des vertus, le pronominal dit l'accomplissement des capacités humaines, par quoi l'on rend souvent le bonheur selon Aristote.
    7: Ouvrir largement, d'après un verbe germanique signifiant « étendre » ; passée de la fleur à la personne, l'image fait de l'éducateur un jardinier plutôt qu'un sculpteur.
  childExample: Ce bouton de rose va s'épanouir et montrer tous ses pétales.
  example: Quelques jours de soleil ont suffi pour voir les pivoines s'épanouir en larges corolles.
  otherSenses:
    - { minLevel: 3, text: "À la forme pronominale, développer ses qualités et se sentir pleinement heureux." }
  plainEtymology: Vient d'un très vieux mot des Francs qui voulait dire « étendre ».
  etymology: Altération de l'ancien français espanir, d'un verbe francique signifiant « étendre ».
  synonyms: [ouvrir, déployer]
  family: [épanouissement, épanoui, épanouissant]
- headword: épater
  partOfSpeech: verb
  register: familiar
  minLevel: 3
  levels:
    1: Faire dire « ouah ! » aux autres, par exemple en marchant sur les mains.
    2: Étonner quelqu'un et se faire admirer de lui.
    3: Remplir d'une surprise admirative.
    4: Impressionner, souvent en cherchant l'effet et avec un peu de vanité.
    5: Frapper d'un étonnement admiratif. Plus superficiel qu'« émerveiller », il évoque la prouesse ou l'étalage devant une galerie.
    6: Stupéfier à dessein ; en histoire culturelle, le faire aux dépens du bourgeois résume la provocation chère à la bohème artistique du XIXe siècle.
    7: D'abord priver d'une patte ou du pied, puis faire tomber à plat, le verbe prend au XIXe siècle le sens d'étonner, par la même image que « renverser ».
  childExample: Nino marche sur les mains pour épater ses copains.
  example: Il a loué une voiture de sport pour épater la galerie.
  plainEtymology: Vient du mot « patte » ; c'est comme faire tomber quelqu'un de surprise.
  etymology: Formé de é- et de patte ; a d'abord signifié « priver d'une patte », puis « aplatir ».
  synonyms: [impressionner, ébahir, étonner]
  family: [épatant, épate, patte]
