- headword: moment
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Un petit bout de temps, comme celui du goûter ou de l'histoire du soir.
    2: Espace de temps, en général assez court.
    3: Portion limitée de temps, ou point du temps où se situe un événement.
    4: Fraction de la durée que distingue ce qu'on y vit, ou qui se prête à une action.
    5: Durée brève et indéterminée ; par extension, occasion. Plus élastique que l'« instant », il peut être long, bon ou mauvais.
    6: Phase d'un processus ; dans la dialectique de Hegel, chaque moment est une étape nécessaire, à la fois dépassée et conservée par la suivante.
    7: Le latin nommait le petit poids qui fait pencher la balance, d'où une parcelle de temps ; la mécanique garde l'idée première dans le moment d'une force.
  childExample: Le goûter est mon moment préféré de la journée.
  example: Le téléphone a sonné juste au moment où je sortais.
  otherSenses:
    - { minLevel: 2, text: "Temps qui convient pour faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « mouvement ».
  etymology: Du latin momentum, « mouvement, impulsion », puis « courte durée ».
  etymons: [{ dictId: latin, headword: momentum, meaning: impulsion }]
  synonyms: [instant, temps, période]
  family: [momentané, momentanément]
- headword: monde
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌍
  levels:
    1: La Terre entière, avec tous ses pays et tous ses habitants.
    2: La Terre, ou tout ce qui existe autour de nous.
    3: Ensemble des êtres et des choses ; en particulier, la planète habitée par les humains.
    4: Totalité du réel considérée comme le séjour des hommes et le théâtre de leur histoire.
    5: Ensemble de ce qui existe et, par restriction, société ou milieu. Il se rapporte à ceux qui l'habitent, plus que l'« univers », objet de la physique.
    6: En phénoménologie, horizon de sens dans lequel toute chose apparaît, plutôt que somme d'objets ; Heidegger définit l'existence comme être-au-monde.
    7: Le latin, imitant le grec kosmos, nommait d'un même mot la parure et l'univers ordonné ; le christianisme y ajouta la vie profane, d'où sortit le sens de bonne société.
  childExample: Ce marin a fait le tour du monde en bateau.
  example: Elle a battu le record du monde du saut en hauteur.
  otherSenses:
    - { minLevel: 1, text: "Les gens ; un grand nombre de personnes." }
    - { minLevel: 3, text: "Milieu social ou domaine d'activité." }
  plainEtymology: Vient d'un mot latin qui veut dire « univers ».
  etymology: Du latin mundus, « univers ».
  etymons: [{ dictId: latin, headword: mundus, meaning: univers }]
  synonyms: [terre, univers, globe]
  family: [mondial, mondain, mondialisation]
- headword: monsieur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le mot que tu ajoutes après « bonjour » pour saluer poliment un homme.
    2: Titre de politesse donné à un homme.
    3: Appellation courtoise d'un homme, à qui ou de qui l'on parle, abrégée en M.
    4: Titre masculin qui marque le respect ou la distance, et peut devenir ironique entre proches.
    5: Civilité masculine et, comme nom commun, homme d'allure respectable. Plus poli qu'« homme » pour désigner un inconnu, il est élogieux dans « un grand monsieur ».
    6: Terme d'adresse masculin, cité en phonétique historique pour l'usure due à sa fréquence, qui a effacé sa voyelle nasale et son r final.
    7: Proprement « mon seigneur », ce titre désignait à la cour l'aîné des frères du roi ; concurrencé par « citoyen » sous la Révolution, il s'est étendu à tout homme.
  childExample: Je dis « bonjour, monsieur » au facteur.
  example: Permettez-moi, monsieur le maire, de vous poser une question.
  otherSenses:
    - { minLevel: 1, text: "Un homme dont on ne connaît pas le nom." }
  plainEtymology: Est formé de « mon » et de « sieur », qui voulait dire « seigneur ».
  etymology: Composé de mon et de sieur, issu du latin senior, « plus âgé ».
  etymons: [{ dictId: latin, headword: senior, meaning: plus âgé }]
  family: [sieur, sire, seigneur, monseigneur]
  forms: [messieurs]
- headword: monstre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👹
  levels:
    1: Une créature inventée qui fait peur, avec des griffes ou de grandes dents.
    2: Être imaginaire et effrayant des contes et des légendes.
    3: Créature fantastique et terrible, souvent composée de parties d'animaux différents.
    4: Être dont l'aspect ou les actes violent l'ordre naturel, objet d'horreur autant que de fascination.
    5: Créature hors nature ; au figuré, personne d'une cruauté inhumaine. La « chimère » en retient l'irréalité, le « prodige » l'exception admirable.
    6: En mythologie comparée, être hybride ou démesuré qui figure le chaos et dont la défaite consacre le héros, tel le Minotaure face à Thésée.
    7: Signe envoyé par les dieux dans la religion romaine, l'être contre nature devient au XIXe siècle, avec la tératologie des Geoffroy Saint-Hilaire, un cas explicable par les lois du développement.
  childExample: Léo a peur qu'un monstre poilu se cache sous son lit.
  example: Les touristes guettent toujours le monstre du loch Ness.
  otherSenses:
    - { minLevel: 2, text: "Personne très cruelle." }
    - { partOfSpeech: adjective, register: familiar, minLevel: 3, text: "Énorme, extraordinaire." }
  plainEtymology: Vient d'un mot latin qui désignait un signe étrange envoyé par les dieux.
  etymology: Du latin monstrum, « prodige », rattaché à monere, « avertir ».
  etymons: [{ dictId: latin, headword: monstrum, meaning: prodige }, { dictId: latin, headword: monere, meaning: avertir }]
  synonyms: [créature, chimère]
  family: [monstrueux, monstruosité]
- headword: montagne
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⛰️
  levels:
    1: Un endroit très haut, fait de rochers, avec parfois de la neige au sommet.
    2: Relief très élevé, aux pentes raides.
    3: Importante élévation naturelle du sol ; région de forte altitude.
    4: Haut relief, perçu comme un obstacle, un refuge ou un lieu de dépassement de soi.
    5: Grande élévation de terrain ; au figuré, amas ou difficulté énorme. C'est le terme courant, « mont » s'employant surtout devant un nom propre.
    6: En géomorphologie, relief de forte dénivellation né de la tectonique ou du volcanisme, et dont l'altitude résulte de la concurrence entre soulèvement et érosion.
    7: Ancien adjectif qui a supplanté « mont », le mot évoqua longtemps des hauteurs jugées affreuses, avant que le siècle de Rousseau n'y découvrît le sublime.
  childExample: En hiver, nous allons skier à la montagne.
  example: Un guide de haute montagne les conduira sur le glacier.
  otherSenses:
    - { minLevel: 2, text: "Très grande quantité de choses entassées." }
  plainEtymology: Est de la famille de « mont », qui vient du latin.
  etymology: D'un adjectif du latin populaire dérivé de mons, « mont ».
  etymons: [{ dictId: latin, headword: mons, meaning: mont }]
  synonyms: [mont, massif, sommet]
  family: [mont, montagnard, montagneux]
- headword: monter
  partOfSpeech: verb
  minLevel: 1
  emoji: ⬆️
  levels:
    1: Aller vers le haut, comme quand tu grimpes l'escalier.
    2: Aller d'un endroit à un autre plus élevé.
    3: Se déplacer de bas en haut, ou porter quelque chose plus haut.
    4: Gagner un niveau supérieur, dans l'espace, sur une échelle de mesure ou dans la société.
    5: Aller plus haut ; au figuré, croître. Il ne dit rien de l'effort, que soulignent « gravir » et « grimper ».
    6: Verbe de déplacement vers le haut, qui encode la direction et non la manière, trait que la typologie de Talmy tient pour caractéristique des langues romanes.
    7: Formé sur le nom du mont, il a évincé le latin ascendere pour dire l'ascension ; de l'idée de dresser est venue celle d'assembler, jusqu'au montage d'un film.
  childExample: Prends l'échelle pour monter au grenier.
  example: L'ascenseur étant en panne, il faut monter au sixième à pied.
  otherSenses:
    - { minLevel: 1, text: "Prendre place dans un véhicule ou sur un animal." }
    - { minLevel: 2, text: "Augmenter, en parlant d'un prix, d'un son, d'une température." }
    - { minLevel: 2, text: "Assembler les pièces d'un objet ; organiser un spectacle, un projet." }
  plainEtymology: Vient d'un mot latin qui veut dire « montagne ».
  etymology: D'un verbe du latin populaire formé sur mons, « mont ».
  etymons: [{ dictId: latin, headword: mons, meaning: mont }]
  synonyms: [grimper, gravir, escalader]
  family: [montée, montage, démonter, remonter]
- headword: montre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⌚
  levels:
    1: Le petit objet que l'on porte au poignet pour savoir l'heure.
    2: Petit appareil qui indique l'heure et que l'on garde sur soi.
    3: Instrument portatif de mesure du temps, à aiguilles ou à affichage numérique.
    4: Instrument personnel qui donne l'heure, à la fois outil de ponctualité, bijou et signe de rang.
    5: Garde-temps portatif, par opposition à l'« horloge » et à la « pendule » ; dans « contre la montre », elle figure le temps qui presse.
    6: En horlogerie, garde-temps capable de fonctionner dans toutes les positions, réglé par un balancier muni d'un spiral ou par un cristal de quartz.
    7: D'abord action de montrer, étalage ou revue de troupes, le mot a désigné le cadran d'une horloge, puis l'horloge portative tout entière.
  childExample: Je regarde l'heure sur la montre à mon poignet.
  example: Les secours sont engagés dans une course contre la montre.
  otherSenses:
    - { minLevel: 4, register: formal, text: "« Faire montre de », manifester, laisser voir une qualité." }
  plainEtymology: Vient du verbe « montrer », car elle fait voir l'heure.
  etymology: Tiré de montrer, du latin monstrare, « indiquer ».
  etymons: [{ dictId: latin, headword: monstrare, meaning: indiquer }]
  family: [montrer, montre-bracelet]
- headword: montrer
  partOfSpeech: verb
  minLevel: 1
  emoji: 👉
  levels:
    1: Faire voir quelque chose, comme ton dessin à tes parents.
    2: Mettre sous les yeux de quelqu'un, ou indiquer d'un geste.
    3: Présenter au regard ou désigner à l'attention.
    4: Rendre visible, à dessein ou malgré soi, un objet, un sentiment ou une qualité.
    5: Faire voir ; au figuré, faire comprendre. Il en appelle à l'évidence, alors que « démontrer » procède par raisonnement et qu'« exhiber » ajoute l'ostentation.
    6: Donner à voir ; la narratologie oppose montrer, par la scène et le dialogue, à raconter, qui passe par le résumé du narrateur.
    7: Le verbe de la mise sous les yeux dérive en latin du nom du prodige, ancêtre de « monstre » ; il avait perdu toute valeur religieuse dès l'Antiquité.
  childExample: Ce n'est pas poli de montrer les gens du doigt.
  example: Pour entrer dans ce club, il faut montrer patte blanche.
  otherSenses:
    - { minLevel: 2, text: "Expliquer ou prouver." }
    - { minLevel: 2, text: "« Se montrer », apparaître, ou se conduire de telle façon." }
  plainEtymology: Vient d'un mot latin qui veut dire « indiquer ».
  etymology: Du latin monstrare, « indiquer ».
  etymons: [{ dictId: latin, headword: monstrare, meaning: indiquer }]
  synonyms: [présenter, indiquer, désigner]
  family: [montre, démontrer, montreur, remontrance]
- headword: moquer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avec « se », rire de quelqu'un, par exemple d'un camarade qui est tombé.
    2: Avec « se », rire d'une personne d'une façon qui peut la blesser.
    3: Tourner en ridicule ; s'emploie surtout à la forme pronominale, suivie de « de ».
    4: Rire aux dépens d'autrui, sur un ton qui va de la taquinerie au mépris.
    5: Prendre pour objet de rire, d'où ne faire aucun cas de. Plus général que « railler », qui passe par la parole, il peut se contenter d'une grimace.
    6: Tourner en dérision ; dans l'analyse de Bergson, le groupe qui se moque inflige une correction sociale à la raideur d'un de ses membres.
    7: Ce verbe de la dérision fut couramment transitif avant que le tour pronominal l'emporte ; la construction directe, restée littéraire, a retrouvé faveur dans la presse.
  childExample: Ce n'est pas gentil de se moquer d'un camarade qui se trompe.
  example: Molière aimait se moquer des médecins et de leur jargon.
  otherSenses:
    - { minLevel: 2, text: "« Se moquer de quelque chose », n'y attacher aucune importance." }
    - { minLevel: 3, text: "« Se moquer de quelqu'un », chercher à le tromper." }
  plainEtymology: On ne sait pas bien d'où vient ce mot, déjà employé au Moyen Âge.
  etymology: Origine obscure, peut-être d'un radical expressif.
  synonyms: [railler, ridiculiser, taquiner]
  childSynonyms: [taquiner]
  family: [moquerie, moqueur]
- headword: morceau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Un bout de quelque chose, comme un bout de pain ou de chocolat.
    2: Partie coupée ou cassée d'un aliment ou d'un objet.
    3: Portion séparée d'un corps solide ou d'un ensemble.
    4: Partie détachée d'un tout, de forme et de taille quelconques, sans idée de partage réglé.
    5: Portion d'un solide et, par extension, d'une œuvre. Le « fragment » évoque un tout perdu, la « part » une attribution.
    6: Partie découpée d'un tout ; en boucherie, chaque pièce de la carcasse, classée selon qu'elle convient à une cuisson rapide ou lente.
    7: C'est d'abord la bouchée, ce qu'on détache en mordant, puis toute portion ; l'anglais bit, parent de to bite, a suivi le même chemin.
  childExample: La souris grignote un morceau de fromage.
  example: Elle ne met qu'un morceau de sucre dans son café.
  otherSenses:
    - { minLevel: 2, text: "Air de musique, ou passage tiré d'un livre." }
  plainEtymology: Vient d'un mot latin qui veut dire « morsure ».
  etymology: Diminutif de l'ancien français mors, du latin morsus, « morsure ».
  etymons: [{ dictId: latin, headword: morsus, meaning: morsure }]
  synonyms: [bout, fragment, portion]
  family: [morceler, morcellement, mordre]
  forms: [morceaux]
- headword: mordre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Planter ses dents dans quelque chose, comme dans une pomme.
    2: Serrer ou blesser avec les dents.
    3: Saisir avec les dents de manière à entamer, à retenir ou à blesser.
    4: Enfoncer les dents dans une chair ou un aliment, par agressivité, par défense ou par appétit.
    5: Entamer des dents ; au figuré, attaquer vivement, comme le froid. Dit la prise, quand « croquer » dit le bruit et « mâcher » le broyage.
    6: Entamer une matière ; dans la gravure à l'eau-forte, l'acide mord le cuivre là où la pointe a ôté le vernis.
    7: Dès le latin, le verbe du coup de dent s'applique à la critique et au tourment intérieur, d'où l'esprit « mordant » et le « remords ».
  childExample: Ce chien montre les crocs, il pourrait te mordre.
  example: S'il refuse cette offre, il va s'en mordre les doigts.
  otherSenses:
    - { minLevel: 2, text: "Attraper l'appât, en parlant d'un poisson." }
    - { minLevel: 3, text: "Dépasser légèrement une ligne, empiéter." }
  plainEtymology: Vient du latin « mordere », qui avait le même sens.
  etymology: Du latin mordere, de même sens.
  etymons: [{ dictId: latin, headword: mordere, meaning: mordre }]
  synonyms: [croquer, mordiller]
  family: [morsure, mordant, mordiller, remords]
- headword: mort
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Le moment où la vie s'arrête pour toujours.
    2: Fin de la vie d'une personne, d'un animal ou d'une plante.
    3: Arrêt définitif des fonctions vitales d'un organisme.
    4: Terme inévitable de l'existence, souvent personnifié ou voilé par des euphémismes.
    5: Cessation de la vie ; au figuré, disparition. Le mot vaut pour tout vivant, alors que « décès », administratif, est réservé aux personnes.
    6: En médecine, fin de la vie constatée par l'arrêt persistant du cœur et de la respiration, ou par la perte irréversible de toutes les fonctions de l'encéphale.
    7: Fin de la vie, qui n'est rien pour nous selon Épicure, elle devient passage dans le christianisme, puis personnage égalisant les conditions dans les danses macabres du XVe siècle.
  childExample: Depuis la mort de son vieux chat, Inès est triste.
  example: La France a aboli la peine de mort en 1981.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui a cessé de vivre." }
    - { gender: masculine, minLevel: 2, text: "Personne qui ne vit plus." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Sans activité, ou hors d'usage." }
  plainEtymology: Vient du latin « mors », qui désignait la fin de la vie.
  etymology: Du latin mors, « la mort ». L'adjectif vient de mortuus, « qui a cessé de vivre ».
  etymons: [{ dictId: latin, headword: mors, meaning: la mort }, { dictId: latin, headword: mortuus, meaning: défunt }]
  synonyms: [décès, trépas, disparition]
  family: [mourir, mortel, immortel, mortalité]
  forms: [morte]
- headword: mot
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Un groupe de lettres qui veut dire quelque chose, comme « chat » ou « courir ».
    2: Suite de sons ou de lettres qui a un sens et sert à faire des phrases.
    3: Élément de la langue doté d'un sens et d'une nature grammaticale, isolé à l'écrit par des blancs.
    4: Unité du langage, chargée de nuances et de résonances, que l'on oppose volontiers aux choses et aux actes.
    5: Unité de la langue et, par extension, bref propos. Plus général que « terme », dont le sens est fixé dans un domaine.
    6: En linguistique, plus petite forme libre selon Bloomfield ; la notion résiste à la définition, « pomme de terre » formant une unité quand « au » en amalgame deux.
    7: Né d'un terme populaire pour le grognement, employé dans des tours négatifs comme « ne dire mot », il a pris la place du noble verbum pour nommer l'unité du discours.
  childExample: Je cherche un mot difficile dans le dictionnaire.
  example: Dans une dispute, il veut toujours avoir le dernier mot.
  otherSenses:
    - { minLevel: 1, text: "Court message écrit." }
    - { minLevel: 3, text: "Parole frappante ou spirituelle." }
  plainEtymology: Vient d'un mot latin qui veut dire « grognement ».
  etymology: Du bas latin muttum, « son, grognement ».
  etymons: [{ dictId: latin, headword: muttum, meaning: grognement }]
  synonyms: [terme, vocable]
  family: [mot-clé, motet]
- headword: mourir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Arrêter de vivre pour toujours, comme une fleur qui n'a plus d'eau.
    2: Cesser de vivre.
    3: Perdre la vie, par l'effet de l'âge, d'une maladie ou d'une violence.
    4: Parvenir au terme de son existence ; c'est le mot direct, qu'on adoucit en « s'éteindre » ou « partir ».
    5: Cesser de vivre ; au figuré, s'affaiblir jusqu'à disparaître. « Périr » suppose une fin violente, « décéder » appartient à l'état civil.
    6: Cesser de vivre ; en sémantique de l'aspect, le verbe dénote un passage ponctuel, tandis que « se mourir » en étire la phase préparatoire.
    7: Verbe indo-européen de la fin de la vie, dont la philosophie a fait un exercice ; Montaigne, après Platon et Cicéron, écrit que philosopher, c'est apprendre à mourir.
  childExample: Sans eau, cette plante va se faner et mourir.
  example: Il souhaitait mourir de vieillesse dans sa maison natale.
  otherSenses:
    - { minLevel: 2, text: "Ressentir très fort la faim, la peur, l'envie ou l'ennui." }
    - { minLevel: 3, text: "S'affaiblir et disparaître, en parlant d'un feu, d'un son." }
  plainEtymology: Vient d'un verbe latin de la famille de « mort ».
  etymology: D'une forme populaire du latin mori, de même sens.
  etymons: [{ dictId: latin, headword: mori, meaning: mourir }]
  synonyms: [décéder, périr, succomber]
  childSynonyms: [disparaître]
  family: [mort, mourant, mortel]
- headword: mouvement
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce qui se passe quand quelque chose bouge, comme ton bras qui se lève.
    2: Changement de place ou de position.
    3: Déplacement d'un corps, ou d'une de ses parties, dans l'espace.
    4: Fait de bouger, perçu comme un signe de vie, d'animation ou de changement.
    5: Changement de position ; au figuré, élan de l'âme ou action collective. Il peut être mécanique, alors que le « geste » exprime ou vise quelque chose.
    6: En cinématique, variation de la position d'un corps au cours du temps, qui ne se définit que par rapport à un référentiel.
    7: Chez Aristote, la notion couvrait aussi la croissance et l'altération ; la science de Galilée et de Descartes l'a réduite au déplacement, conçu comme un état qui se conserve.
  childExample: Le chat guette l'oiseau sans faire un seul mouvement.
  example: Le train s'ébranla et se mit lentement en mouvement.
  otherSenses:
    - { minLevel: 3, text: "Action collective ou courant politique, social, artistique." }
    - { minLevel: 3, text: "Réaction soudaine causée par une émotion." }
    - { minLevel: 4, text: "Partie d'une œuvre musicale." }
  plainEtymology: Vient du verbe « mouvoir », qui veut dire « faire bouger ».
  etymology: Dérivé de mouvoir, du latin movere, « remuer ».
  etymons: [{ dictId: latin, headword: movere, meaning: remuer }]
  synonyms: [déplacement, geste]
  family: [mouvoir, mouvementé, mouvant, émouvoir]
- headword: moyen
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qui t'aide à réussir quelque chose, comme une échelle pour cueillir des cerises.
    2: Ce que l'on utilise pour arriver à un but.
    3: Procédé ou instrument qui permet d'obtenir un résultat.
    4: Ce qui ne vaut que par le but visé, et dont l'efficacité ne garantit pas l'honnêteté.
    5: Intermédiaire entre une intention et sa réalisation. Terme neutre, face à l'« expédient », qui tire d'embarras sans rien résoudre.
    6: Ce qui sert à une fin ; la morale de Kant interdit de traiter une personne simplement comme un moyen.
    7: L'adjectif signifiant « du milieu » a donné le nom de ce qui s'interpose, entremise puis instrument ; « média », de même souche, repose sur la même image.
  childExample: Le train est un moyen de transport rapide.
  example: La grève est un moyen de pression sur l'employeur.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Ni grand ni petit, ni bon ni mauvais." }
    - { minLevel: 2, text: "Au pluriel, argent dont on dispose." }
    - { minLevel: 3, text: "Au pluriel, capacités physiques ou intellectuelles." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui est au milieu ».
  etymology: Du latin medianus, « du milieu », dérivé de medius.
  etymons: [{ dictId: latin, headword: medianus, meaning: du milieu }, { dictId: latin, headword: medius, meaning: central }]
  synonyms: [procédé, méthode, façon]
  family: [moyenne, moyennant, moyennement]
- headword: mur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧱
  levels:
    1: Des briques ou des pierres empilées qui forment le côté d'une maison.
    2: Construction verticale qui ferme un espace ou soutient un bâtiment.
    3: Ouvrage de maçonnerie élevé pour enclore, séparer ou porter une charge.
    4: Paroi bâtie qui protège autant qu'elle enferme, symbole de la séparation.
    5: Ouvrage vertical ; au figuré, obstacle infranchissable. Plus épais que la « cloison », il est moins imposant que la « muraille ».
    6: En architecture, paroi verticale, porteuse ou non ; l'ossature d'acier ou de béton a permis de la réduire à une simple enveloppe, le mur-rideau.
    7: Le latin réservait le mot à l'enceinte d'une ville, sens conservé dans « intra-muros » ; il a gagné la maison aux dépens de paries, devenu « paroi ».
  childExample: Le maçon construit un mur de briques.
  example: La chute du mur de Berlin date de 1989.
  otherSenses:
    - { minLevel: 3, text: "Obstacle qui empêche d'avancer ou de se comprendre." }
  plainEtymology: Vient d'un mot latin qui désignait le rempart d'une ville.
  etymology: Du latin murus, « rempart ».
  etymons: [{ dictId: latin, headword: murus, meaning: rempart }]
  synonyms: [paroi, cloison, muraille]
  family: [muraille, muret, mural, emmurer]
- headword: musique
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎵
  levels:
    1: Les sons que l'on fait en chantant ou en jouant d'un instrument.
    2: Art d'assembler des sons pour créer des airs et des rythmes.
    3: Art de combiner les sons et les silences dans le temps ; œuvres ainsi produites.
    4: Art des sons, capable d'émouvoir sans recourir aux mots ni aux images.
    5: Art des sons et, par image, harmonie d'une phrase. Elle englobe la « mélodie », qui n'en est que la ligne successive.
    6: En musicologie, organisation des hauteurs, des durées, des intensités et des timbres, dont la frontière avec le bruit varie selon les cultures.
    7: Art des Muses, unissant en Grèce poésie, chant et danse, elle fut une science des proportions dans le quadrivium médiéval, avant d'être rangée parmi les beaux-arts comme art des sons.
  childExample: Le violon est un instrument de musique.
  example: Ce quatuor se consacre à la musique de chambre.
  plainEtymology: Vient du nom des Muses, les déesses grecques des arts.
  etymology: Du latin musica, du grec μουσική, « art des Muses ».
  etymons: [{ dictId: latin, headword: musica, meaning: musique }, { dictId: greek, headword: μουσική, meaning: art des Muses }]
  synonyms: [mélodie, harmonie]
  family: [musicien, musical, musicologie]
- headword: naître
  partOfSpeech: verb
  minLevel: 1
  emoji: 🐣
  levels:
    1: Sortir du ventre de sa maman, ou de son œuf, et commencer sa vie.
    2: Venir au monde.
    3: Commencer sa vie hors de l'organisme maternel ou de l'œuf.
    4: Entrer dans l'existence, en un lieu, un temps et une condition que l'on n'a pas choisis.
    5: Venir au monde ; au figuré, commencer d'être. Suppose une origine et un développement, qu'« apparaître » n'implique pas.
    6: Venir au monde ; en droit civil français, il faut naître vivant et viable pour acquérir la personnalité juridique.
    7: Le verbe de la venue au monde partage sa racine avec « nature » et « nation » ; il disait aussi le rang, dans « bien né », avant que 1789 y attache l'égalité.
  childExample: Maman a un gros ventre, le bébé va bientôt naître.
  example: L'échographie montre que l'enfant à naître est une fille.
  otherSenses:
    - { minLevel: 2, text: "Commencer à exister, en parlant d'une idée, d'un sentiment, du jour." }
  plainEtymology: Vient d'un mot latin qui veut dire « venir au monde ».
  etymology: D'une forme populaire du latin nasci, de même sens.
  etymons: [{ dictId: latin, headword: nasci, meaning: naître }]
  synonyms: [éclore, apparaître]
  family: [naissance, renaître, natal, inné]
- headword: nature
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌿
  levels:
    1: Les forêts, les rivières, les animaux et tout ce que les humains n'ont pas fabriqué.
    2: Tout ce qui existe sans avoir été créé par les êtres humains.
    3: Ensemble du monde physique et vivant, considéré en dehors des transformations humaines.
    4: Monde non façonné par l'homme, vu tour à tour comme une ressource, un refuge ou un bien à protéger.
    5: Ce qui existe spontanément, autour de nous ou en nous. Elle a son ordre propre, alors que l'« environnement » se définit par rapport à celui qu'il entoure.
    6: Domaine de ce qui ne relève pas de la culture ; l'anthropologue Philippe Descola voit dans ce partage une particularité de l'Occident moderne.
    7: Proprement « naissance », le mot latin a traduit le grec phusis et en a reçu son double sens, l'essence d'un être et la totalité des choses.
  childExample: En forêt, on ramasse ses déchets pour protéger la nature.
  example: Ils campent en pleine nature, loin de tout village.
  otherSenses:
    - { minLevel: 2, text: "Caractère d'une personne ; ce qu'une chose est vraiment." }
    - { minLevel: 2, text: "Classe grammaticale d'un mot, comme nom ou verbe." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Sans rien d'ajouté, en parlant d'un aliment." }
  plainEtymology: Vient d'un mot latin de la famille de « naître ».
  etymology: Du latin natura, dérivé de nasci, « naître ».
  etymons: [{ dictId: latin, headword: natura, meaning: nature }, { dictId: latin, headword: nasci, meaning: naître }]
  synonyms: [environnement, campagne]
  family: [naturel, naturaliste, dénaturer, surnaturel]
- headword: nécessaire
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Dont on a vraiment besoin, comme l'eau pour vivre.
    2: Qu'il faut avoir ou faire pour arriver à un résultat.
    3: Dont on ne peut se passer pour atteindre un but ou satisfaire un besoin.
    4: Qui s'impose en raison de la situation, qu'on le souhaite ou non.
    5: Requis par une fin ou, absolument, inévitable. Dit plus qu'« utile » et tient à la force des choses, là où « obligatoire » tient à une règle.
    6: En logique, qualifie une condition sans laquelle une proposition ne peut être vraie ; elle n'est pas pour autant suffisante.
    7: Le mot joint depuis le latin l'indispensable et l'inéluctable ; la métaphysique l'applique à ce qui ne peut pas ne pas être, par opposition au contingent.
  childExample: L'eau est nécessaire à la vie des plantes.
  example: C'est une condition nécessaire, mais non suffisante.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Ce dont on a besoin, ou ce qu'il faut faire." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Trousse contenant les objets utiles à une activité." }
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas éviter ».
  etymology: Du latin necessarius, « inévitable, indispensable ».
  etymons: [{ dictId: latin, headword: necessarius, meaning: inévitable }]
  synonyms: [indispensable, essentiel, requis]
  family: [nécessité, nécessiter, nécessairement]
- headword: nerveux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 😬
  levels:
    1: Qui n'arrive pas à rester calme, comme avant de monter sur scène.
    2: Qui est agité, inquiet ou qui s'énerve vite.
    3: Qui manifeste de la tension ou de l'irritabilité, par tempérament ou selon les circonstances.
    4: En proie à une tension intérieure que trahissent des gestes ou un rire mal contrôlés.
    5: Tendu et excitable ; dit d'un style ou d'un moteur, vif. Décrit une agitation visible, quand « anxieux » nomme la crainte qui peut la causer.
    6: Émotif et instable ; dans la caractérologie de Le Senne, le type nerveux réunit l'émotivité, la faible activité et la réaction immédiate aux impressions.
    7: L'adjectif signifiait « vigoureux » quand les nerfs désignaient les tendons ; la médecine du XVIIIe siècle, qui en fit le siège de la sensibilité, l'a tourné vers l'agitation.
  childExample: Avant le spectacle, Hugo est si nerveux qu'il se ronge les ongles.
  example: Au plus fort de la tension, elle fut prise d'un rire nerveux.
  otherSenses:
    - { minLevel: 2, text: "Qui concerne les nerfs et le cerveau." }
    - { minLevel: 3, text: "Vif et énergique, en parlant d'un moteur ou d'un style." }
  plainEtymology: Vient d'un mot latin de la famille de « nerf ».
  etymology: Du latin nervosus, « musculeux, vigoureux », de nervus, « tendon, nerf ».
  etymons: [{ dictId: latin, headword: nervosus, meaning: vigoureux }, { dictId: latin, headword: nervus, meaning: tendon }]
  synonyms: [agité, tendu, fébrile]
  family: [nerf, nervosité, énerver, nerveusement]
  forms: [nerveuse]
- headword: nettoyer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🧽
  levels:
    1: Enlever ce qui est sale, avec une éponge ou un chiffon.
    2: Rendre propre.
    3: Débarrasser une chose ou un lieu des taches, de la poussière et des déchets.
    4: Remettre en état de propreté en ôtant tout ce qui salit ou encombre.
    5: Rendre net, par un moyen quelconque ; au figuré, vider entièrement. « Récurer » y ajoute le frottement, « purifier » une valeur chimique ou morale.
    6: En hygiène hospitalière, éliminer les souillures par action mécanique et détergente, étape préalable à la désinfection, qui vise les micro-organismes.
    7: Le verbe remonte à l'idée latine de faire briller ; l'éclat y est devenu propreté, tandis que « net » évoluait aussi vers la précision.
  childExample: Prends l'éponge pour nettoyer la table.
  example: Ce manteau est à faire nettoyer à sec.
  plainEtymology: Est de la famille de « net », d'un mot latin qui veut dire « brillant ».
  etymology: D'un verbe formé sur le latin nitidus, « brillant », qui a donné net.
  etymons: [{ dictId: latin, headword: nitidus, meaning: brillant }]
  synonyms: [laver, décrasser, récurer]
  family: [net, nettoyage, nettoyant]
- headword: neuf
  partOfSpeech: determiner
  minLevel: 1
  emoji: 9️⃣
  levels:
    1: Autant que tous les doigts de tes deux mains, moins un.
    2: Huit plus un.
    3: Numéral cardinal qui suit huit et précède dix, noté 9.
    4: Trois fois trois ; après un nom, le mot indique aussi le rang d'une page, d'un jour ou d'un souverain.
    5: Cardinal valant dix moins un, invariable à la différence de l'adjectif homonyme ; son f se prononce v devant « ans » et « heures ».
    6: En arithmétique, carré de trois ; un entier en est multiple si la somme de ses chiffres l'est aussi, propriété qui fonde la preuve par neuf.
    7: Le nom du nombre qui suit huit et l'adjectif de la nouveauté, distincts en latin, ont été confondus par l'évolution phonétique ; une parenté indo-européenne entre eux reste hypothétique.
  childExample: Trois fois trois font neuf.
  example: Une grossesse dure environ neuf mois.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui vient d'être fait ou acheté et n'a pas encore servi." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Le chiffre ou le nombre 9." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Ce qui est nouveau ou n'a jamais servi." }
  plainEtymology: Vient du latin « novem », qu'on retrouve dans « novembre ».
  etymology: Le numéral vient du latin novem ; l'adjectif, de novus, « nouveau ».
  etymons: [{ dictId: latin, headword: novem, meaning: neuf }, { dictId: latin, headword: novus, meaning: nouveau }]
  family: [neuvième, neuvaine, dix-neuf]
  forms: [neuve]
- headword: nez
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👃
  levels:
    1: Ce qui dépasse au milieu de ton visage et sert à sentir les odeurs.
    2: Partie du visage qui permet de respirer et de sentir.
    3: Organe de l'odorat, en saillie entre le front et la bouche, percé de deux narines.
    4: Saillie du visage et siège de l'odorat, trait marquant de la physionomie et cible favorite des caricatures.
    5: Organe olfactif ; au figuré, perspicacité ou partie avant d'un engin. Pour l'animal, on dit plutôt « museau », « truffe » ou « groin ».
    6: En anatomie, entrée des voies respiratoires, dont les cornets réchauffent et humidifient l'air et dont la voûte porte la muqueuse olfactive.
    7: Le nom indo-européen de l'organe de l'odorat figurait déjà en latin la finesse du goût et la moquerie ; Pascal fit de celui de Cléopâtre l'emblème des petites causes.
  childExample: J'ai un rhume et mon nez coule.
  example: Furieuse, elle lui a claqué la porte au nez.
  otherSenses:
    - { minLevel: 2, text: "Partie avant d'un avion ou d'un bateau." }
    - { minLevel: 3, text: "Flair, capacité à deviner les choses." }
  plainEtymology: Vient du latin « nasus », qu'on retrouve dans « nasal ».
  etymology: Du latin nasus, de même sens.
  etymons: [{ dictId: latin, headword: nasus, meaning: nez }]
  family: [nasal, naseau, nasiller, cache-nez]
- headword: niveau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: La hauteur où arrive quelque chose, comme l'eau dans la baignoire.
    2: Hauteur d'une chose par rapport à une autre.
    3: Degré d'élévation d'un point ou d'une surface par rapport à un plan horizontal.
    4: Hauteur atteinte sur une échelle, matérielle ou non, qui permet de comparer et de classer.
    5: Hauteur relative ; au figuré, degré de compétence ou de richesse. Il évoque un palier commun, quand le « rang » assigne une place individuelle.
    6: En topographie, hauteur rapportée à une surface de référence ; en France continentale, le zéro des altitudes a été fixé par le marégraphe de Marseille.
    7: Nom d'un instrument de maçon, passé à l'horizontale qu'il vérifie, puis à toute hauteur ; l'ancienne forme livel survit dans l'anglais level.
  childExample: Avec la pluie, le niveau de la rivière a monté.
  example: Le village se trouve à mille mètres au-dessus du niveau de la mer.
  otherSenses:
    - { minLevel: 1, text: "Degré de difficulté d'un jeu, ou de savoir d'un élève." }
    - { minLevel: 2, text: "Étage d'un bâtiment." }
    - { minLevel: 3, text: "Instrument qui sert à vérifier qu'une surface est horizontale." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite balance ».
  etymology: Altération de l'ancien français livel, qui remonte au latin libella, diminutif de libra, « balance ».
  etymons: [{ dictId: latin, headword: libella, meaning: niveau de maçon }, { dictId: latin, headword: libra, meaning: balance }]
  synonyms: [hauteur, degré]
  family: [niveler, nivellement, dénivelé]
  forms: [niveaux]
- headword: noir
  partOfSpeech: adjective
  minLevel: 1
  emoji: ⚫
  levels:
    1: De la couleur du charbon ou des plumes du corbeau.
    2: De la couleur la plus sombre qui existe.
    3: Se dit d'une surface qui ne renvoie presque aucune lumière.
    4: De la teinte la plus obscure, associée en Occident au deuil, au mystère et à l'élégance.
    5: Privé de toute clarté ; au figuré, funeste ou clandestin. Il marque le terme extrême dont « sombre » et « foncé » ne sont que des degrés.
    6: Qui absorbe la lumière ; en physique, le corps noir absorbe tout rayonnement et émet un spectre qui ne dépend que de sa température.
    7: Le latin distinguait deux adjectifs pour la couleur la plus sombre, ater, mat, et niger, brillant ; le français n'a gardé que le second, chargé des valeurs sinistres du premier.
  childExample: Le corbeau est noir comme du charbon.
  example: Cette clause est écrite noir sur blanc dans le contrat.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "La couleur la plus foncée ; l'obscurité." }
    - { minLevel: 2, text: "Qui a la peau très foncée." }
    - { minLevel: 3, text: "Triste, pessimiste ou inquiétant." }
    - { minLevel: 3, text: "Clandestin, en parlant d'un marché ou d'un travail." }
  plainEtymology: Vient du mot latin qui désignait cette couleur.
  etymology: Du latin niger, de même sens.
  etymons: [{ dictId: latin, headword: niger, meaning: noir }]
  synonyms: [sombre, obscur]
  family: [noircir, noirceur, noirâtre]
  forms: [noire]
- headword: nom
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le mot qui dit comment s'appelle une personne, un animal ou une chose.
    2: Mot qui sert à désigner quelqu'un ou quelque chose.
    3: Appellation qui distingue un être, une famille, un lieu ou une catégorie de choses.
    4: Désignation propre à un être, qui porte son identité, sa lignée et sa réputation.
    5: Mot qui désigne et, par métonymie, renommée. Appliqué aux personnes, il s'oppose au « prénom », individuel, et au « surnom », donné par l'entourage.
    6: En philosophie du langage, expression qui réfère à un objet ; pour Kripke, le nom propre désigne le même individu dans tous les mondes possibles.
    7: Savoir si l'appellation tient à la nature des choses ou à une convention est débattu depuis le Cratyle ; la grammaire a longtemps rangé sous ce terme substantif et adjectif.
  childExample: Écris ton prénom et ton nom de famille.
  example: George Sand est le nom de plume d'Aurore Dupin.
  otherSenses:
    - { minLevel: 1, text: "En grammaire, mot comme « chat » ou « table », souvent précédé d'un déterminant." }
    - { minLevel: 3, text: "« Au nom de », à la place de, ou en vertu de." }
  plainEtymology: Vient du latin « nomen », qui avait le même sens.
  etymology: Du latin nomen, « dénomination ».
  etymons: [{ dictId: latin, headword: nomen, meaning: nom }]
  synonyms: [appellation, dénomination, désignation]
  family: [nommer, prénom, surnom, pronom]
- headword: nombre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔢
  levels:
    1: Ce qui dit combien il y a de choses, comme 3, 12 ou 100.
    2: Ce qui sert à compter et à mesurer, et qui s'écrit avec des chiffres.
    3: Notion mathématique qui exprime une quantité, une mesure ou un rang.
    4: Expression d'une quantité ; employé seul, le mot évoque la multitude et sa force.
    5: Mesure d'une pluralité et, par extension, grande quantité. Il se distingue du « chiffre », signe qui l'écrit, et du « numéro », qui identifie.
    6: En mathématiques, élément de l'un des ensembles construits par extensions successives pour compter et calculer, des entiers naturels jusqu'aux complexes.
    7: Collection d'unités pour Euclide, la notion a lentement accueilli le zéro, les négatifs et les irrationnels ; la rhétorique garde du latin le sens de cadence de la phrase.
  childExample: Douze est un nombre pair qui s'écrit avec deux chiffres.
  example: Un nombre premier n'a que deux diviseurs.
  otherSenses:
    - { minLevel: 1, text: "Quantité de personnes ou de choses." }
    - { minLevel: 2, text: "En grammaire, le singulier ou le pluriel." }
  plainEtymology: Vient du latin « numerus », qui a aussi donné « numéro ».
  etymology: Du latin numerus, de même sens.
  etymons: [{ dictId: latin, headword: numerus, meaning: nombre }]
  synonyms: [quantité, effectif]
  family: [nombreux, dénombrer, innombrable]
- headword: nombreux
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Se dit quand il y en a beaucoup, comme les grains de sable sur la plage.
    2: Qui sont en grande quantité.
    3: Qui existe en grand nombre, ou qui se compose de beaucoup d'éléments.
    4: En quantité jugée importante, sans qu'on la précise ; au singulier, se dit d'un groupe.
    5: En grand nombre ou formé de beaucoup d'unités. Il ne vaut que pour ce qui se compte, alors qu'« abondant » convient aussi à une matière.
    6: En sémantique, prédicat collectif de grande quantité, vrai d'un groupe sans l'être d'aucun de ses membres pris à part.
    7: Outre la multitude, l'adjectif a dit, comme son modèle latin, la cadence ; les classiques appelaient nombreuse une prose harmonieusement rythmée.
  childExample: Nous sommes trop nombreux pour tenir dans une seule voiture.
  example: Venez nombreux assister au concert de samedi !
  plainEtymology: Est de la famille du mot « nombre ».
  etymology: Formé sur nombre, d'après le latin numerosus, « en grand nombre ».
  etymons: [{ dictId: latin, headword: numerosus, meaning: en grand nombre }]
  synonyms: [multiple, abondant, innombrable]
  family: [nombre, dénombrer, surnombre]
  forms: [nombreuse]
- headword: nommer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire ou choisir comment s'appelle quelqu'un, comme ton nouveau chaton.
    2: Donner un nom, ou dire le nom de quelqu'un ou de quelque chose.
    3: Attribuer une appellation à un être ou à une chose, ou les désigner par elle.
    4: Désigner par le mot exact, ce qui revient à reconnaître une réalité, voire à la dénoncer.
    5: Pourvoir d'un nom ou le prononcer ; par extension, choisir pour un poste. « Désigner » peut se faire d'un geste, « surnommer » ajoute un second nom.
    6: Attribuer un nom ; en taxinomie, on nomme une espèce par un binôme latin, le premier nom validement publié ayant en principe priorité.
    7: Donner un nom est un acte d'autorité, celui d'Adam sur les animaux dans la Genèse ; dès le latin, le verbe vaut aussi pour la désignation à une charge.
  childExample: Sais-tu nommer les cinq doigts de la main ?
  example: Il accuse un collègue, mais refuse de le nommer.
  otherSenses:
    - { minLevel: 2, text: "Choisir quelqu'un pour occuper une fonction." }
    - { minLevel: 2, text: "« Se nommer », s'appeler." }
  plainEtymology: Vient d'un verbe latin de la famille de « nom ».
  etymology: Du latin nominare, dérivé de nomen, « nom ».
  etymons: [{ dictId: latin, headword: nominare, meaning: nommer }, { dictId: latin, headword: nomen, meaning: nom }]
  synonyms: [appeler, désigner, baptiser]
  family: [nom, nomination, surnommer, innommable]
- headword: nord
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧭
  levels:
    1: La direction que montre l'aiguille de la boussole, en haut sur les cartes.
    2: Celui des quatre points cardinaux qui est opposé au sud.
    3: Point cardinal situé dans la direction de l'étoile Polaire.
    4: Direction du pôle arctique, repère par excellence, qui évoque en Europe le froid et les brumes.
    5: Point cardinal et, avec la majuscule, région située de ce côté. « Septentrion » en est l'équivalent littéraire ; « perdre le nord », c'est être désorienté.
    6: En navigation, direction de référence des caps ; le nord magnétique s'écarte du nord géographique d'un angle variable, la déclinaison.
    7: Emprunté à l'anglais ancien et diffusé depuis la Normandie, ce nom de point cardinal a supplanté « septentrion » ; le XXe siècle en a fait celui des pays industrialisés.
  childExample: L'aiguille de la boussole indique le nord.
  example: Toujours attentif à ses intérêts, il ne perd pas le nord.
  otherSenses:
    - { minLevel: 2, text: "Partie d'un pays ou du monde la plus proche du pôle arctique." }
  plainEtymology: Vient d'un très vieux mot anglais.
  etymology: Emprunté au vieil anglais north, d'origine germanique.
  synonyms: [septentrion]
  family: [nordique, nordiste, nord-est]
- headword: normal
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui se passe comme d'habitude et n'étonne personne, comme avoir sommeil le soir.
    2: Qui est habituel et n'a rien de surprenant.
    3: Conforme à la règle ou au cas le plus fréquent.
    4: Conforme à ce que l'on attend ; le mot glisse aisément du constat à l'approbation.
    5: Qui suit la norme, d'où légitime. Il contient un jugement de valeur que n'a pas « habituel », limité à la fréquence.
    6: En médecine, qualifie un état exempt de pathologie ; Canguilhem a montré que cette notion ne se réduit pas à une moyenne statistique.
    7: D'abord « d'équerre », puis « qui sert de modèle », comme dans « école normale », l'adjectif n'a pris qu'au XIXe siècle le sens courant de conforme à l'ordinaire.
  childExample: Tu as beaucoup couru, c'est normal d'être fatigué.
  example: En temps normal, le trajet ne prend que vingt minutes.
  otherSenses:
    - { minLevel: 4, text: "En géométrie, perpendiculaire à une droite ou à une surface." }
  plainEtymology: Vient d'un mot latin qui veut dire « tracé à l'équerre ».
  etymology: Du latin normalis, « fait à l'équerre », de norma, « équerre, règle ».
  etymons: [{ dictId: latin, headword: normalis, meaning: fait à l'équerre }, { dictId: latin, headword: norma, meaning: équerre }]
  synonyms: [habituel, ordinaire, naturel]
  family: [norme, anormal, normalement, normalité]
  forms: [normale, normaux]
- headword: note
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📝
  levels:
    1: Le nombre écrit sur ton travail pour dire s'il est réussi, comme 9 sur 10.
    2: Nombre ou lettre qui indique la valeur d'un travail.
    3: Appréciation chiffrée d'un devoir ou d'une prestation, établie selon un barème.
    4: Jugement résumé en un chiffre, qui sert à informer mais aussi à classer et à sélectionner.
    5: Marque portée sur un travail pour l'évaluer. Elle situe sur une échelle, tandis que l'« appréciation » explique et que la « mention » distingue.
    6: En docimologie, mesure attribuée à une performance scolaire, dont les expériences de multicorrection ont révélé la forte variation d'un examinateur à l'autre.
    7: Simple marque en latin, y compris le blâme infligé par le censeur, le mot s'est ramifié en signe musical, en remarque écrite et en évaluation chiffrée.
  childExample: Dix sur dix, c'est la meilleure note !
  example: Au concours, toute note inférieure à cinq est éliminatoire.
  otherSenses:
    - { minLevel: 1, text: "Son de musique, comme do ou ré, et signe qui le représente." }
    - { minLevel: 2, text: "Courte remarque écrite pour expliquer ou pour se souvenir." }
    - { minLevel: 2, text: "Papier qui indique la somme à payer." }
  plainEtymology: Vient d'un mot latin qui veut dire « marque ».
  etymology: Du latin nota, « marque, signe ».
  etymons: [{ dictId: latin, headword: nota, meaning: marque }]
  synonyms: [évaluation, résultat, appréciation]
  family: [noter, notation, annoter, notable]
- headword: nourrir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner à manger, comme quand tu remplis la gamelle du chat.
    2: Donner à une personne ou à un animal les aliments dont il a besoin.
    3: Fournir à un être vivant ce qui est nécessaire à sa subsistance.
    4: Faire vivre et grandir par des aliments, avec une idée de soin et de responsabilité.
    5: Pourvoir d'aliments ; au figuré, entretenir un espoir ou former un esprit. Plus affectif qu'« alimenter », qui convient aussi aux machines.
    6: Apporter matière et énergie à un organisme ; les autotrophes se nourrissent de substances minérales, les hétérotrophes de matière organique déjà formée.
    7: Le verbe signifiait allaiter et, jusqu'à l'époque classique, élever un enfant ; restreint à l'alimentation, il garde ce sens éducatif dans « nourri de lectures ».
  childExample: L'oiseau rapporte des vers pour nourrir ses petits.
  example: Avec cinq bouches à nourrir, son salaire ne suffit plus.
  otherSenses:
    - { minLevel: 1, text: "« Se nourrir », manger." }
    - { minLevel: 4, text: "Entretenir en soi un sentiment ou un projet." }
  plainEtymology: Vient d'un mot latin qui veut dire « donner du lait, donner à manger ».
  etymology: Du latin nutrire, « allaiter, alimenter ».
  etymons: [{ dictId: latin, headword: nutrire, meaning: nourrir }]
  synonyms: [alimenter, ravitailler, sustenter]
  childSynonyms: [alimenter]
  family: [nourriture, nourrice, nourrisson, nourrissant]
- headword: nourriture
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍲
  levels:
    1: Tout ce qui se mange, comme le pain, les fruits ou la viande.
    2: Ce que mangent les êtres vivants pour vivre et grandir.
    3: Ensemble des aliments qui assurent l'entretien et la croissance d'un organisme.
    4: Ce dont on se nourrit, envisagé comme un besoin vital plutôt que comme un plaisir de table.
    5: Ce qui sustente le corps ou, au figuré, l'esprit. Terme collectif, face à l'« aliment », qui se dénombre, et au « mets », qui est apprêté.
    6: En écologie, ressource alimentaire d'un animal, dont la disponibilité limite la taille des populations et commande souvent les migrations.
    7: Le mot a longtemps désigné l'éducation, que le proverbe opposait à la nature ; réduit aux aliments en français, il garde l'ancien sens dans l'anglais nurture.
  childExample: L'écureuil fait des réserves de nourriture pour l'hiver.
  example: Les naufragés sont restés trois jours sans eau ni nourriture.
  plainEtymology: Vient d'un mot latin de la famille de « nourrir ».
  etymology: Du bas latin nutritura, de nutrire, « nourrir ».
  etymons: [{ dictId: latin, headword: nutritura, meaning: action de nourrir }, { dictId: latin, headword: nutrire, meaning: nourrir }]
  synonyms: [aliment, alimentation, vivres]
  family: [nourrir, nourrissant, nourricier]
- headword: nouveau
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🆕
  levels:
    1: Qui vient d'arriver, comme un élève que personne ne connaît encore.
    2: Qui existe ou que l'on connaît depuis peu de temps.
    3: Qui est apparu récemment, ou qui succède à autre chose de même espèce.
    4: Qui rompt avec le connu, et suscite pour cela curiosité ou méfiance.
    5: Récemment apparu ou acquis. Il diffère de « neuf », qui n'a pas servi, car une nouvelle voiture peut être d'occasion.
    6: Inconnu jusqu'alors ; en droit des brevets, un procédé est nouveau s'il n'est pas compris dans l'état de la technique au jour du dépôt.
    7: Diminutif latin réservé aux jeunes plants et aux jeunes bêtes, il est devenu l'adjectif général du récent, puis, chez Baudelaire, le nom d'une quête esthétique.
  childExample: Un nouveau camarade vient d'arriver dans notre classe.
  example: Le beaujolais nouveau se boit dès le mois de novembre.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Personne qui vient d'arriver dans un groupe." }
    - { minLevel: 2, text: "« De nouveau », encore une fois." }
  plainEtymology: Vient d'un mot latin qui veut dire « tout jeune ».
  etymology: Du latin novellus, « jeune, récent », diminutif de novus, « neuf ».
  etymons: [{ dictId: latin, headword: novellus, meaning: jeune }, { dictId: latin, headword: novus, meaning: nouveau }]
  synonyms: [récent, neuf, inédit]
  family: [nouveauté, renouveler, renouveau, nouvelle]
  forms: [nouvel, nouvelle, nouveaux]
- headword: nuit
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌃
  levels:
    1: Le moment où il fait noir dehors et où l'on voit les étoiles.
    2: Temps qui passe entre le coucher et le lever du soleil.
    3: Période d'obscurité pendant laquelle le Soleil se trouve sous l'horizon.
    4: Temps de l'obscurité et du sommeil, propice au rêve, au secret et à la peur.
    5: Intervalle sans soleil ; au figuré, ignorance ou oubli. Elle est d'abord une durée, tandis que les « ténèbres » ne disent que l'absence de lumière.
    6: Pour les astronomes, période d'obscurité complète, qui commence à la fin du crépuscule, lorsque le Soleil passe à dix-huit degrés sous l'horizon.
    7: Le temps de l'obscurité, divinité née du Chaos chez Hésiode, a longtemps figuré la privation, avant que Jean de la Croix, puis Novalis, en fassent une voie de connaissance.
  childExample: Le hibou dort le jour et chasse la nuit.
  example: Il a passé une nuit blanche à réviser.
  plainEtymology: Vient du latin « nox », de la même famille que « nocturne ».
  etymology: Du latin nox, de même sens.
  etymons: [{ dictId: latin, headword: nox, meaning: nuit }]
  synonyms: [obscurité, ténèbres]
  childSynonyms: [noir]
  family: [minuit, nuitée, nocturne]
- headword: numéro
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le nombre écrit sur une maison ou un maillot pour les reconnaître.
    2: Nombre qui sert à reconnaître ou à classer quelque chose.
    3: Suite de chiffres attribuée à un élément pour le distinguer dans une série.
    4: Marque chiffrée d'identification, qui évoque l'anonymat lorsqu'elle tient lieu de nom à une personne.
    5: Indice dans une série et, par métonymie, l'élément qui le porte. À la différence du « nombre », il n'exprime aucune quantité.
    6: En statistique, identifiant chiffré relevant d'une échelle nominale ou ordinale, dont il serait absurde de calculer la somme ou la moyenne.
    7: Doublet de « nombre » venu d'Italie, il s'est spécialisé dans le repérage ; du rang dans un programme, il est passé à l'attraction de cirque, puis au personnage singulier.
  childExample: Je connais par cœur le numéro de téléphone de maman.
  example: Le témoin a relevé le numéro d'immatriculation du véhicule.
  otherSenses:
    - { minLevel: 1, text: "Petite partie d'un spectacle, au cirque par exemple." }
    - { minLevel: 2, text: "Journal ou magazine paru à une date donnée." }
  plainEtymology: Vient d'un mot italien qui veut dire « nombre ».
  etymology: De l'italien numero, du latin numerus, « nombre ».
  etymons: [{ dictId: latin, headword: numerus, meaning: nombre }]
  synonyms: [matricule, cote]
  childSynonyms: [nombre]
  family: [numéroter, numérotation, numérique]
- headword: objet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Une chose qu'on peut voir et toucher, comme une clé ou un crayon.
    2: Chose qui n'est pas vivante et qui sert souvent à un usage précis.
    3: Chose matérielle, généralement fabriquée et maniable.
    4: Chose concrète dont on dispose, et qui s'oppose en cela à la personne.
    5: Chose offerte aux sens et, par extension, ce que vise une pensée ou un désir. Plus délimité que « chose », il suppose un usage ou un regard.
    6: En psychologie du développement, réalité distincte et stable ; Piaget a étudié comment le nourrisson découvre qu'elle continue d'exister hors de sa vue.
    7: Terme scolastique pour ce qui est « jeté devant » l'esprit, il a désigné la femme aimée dans la langue classique, avant que domine le sens de chose matérielle.
  childExample: Ferme les yeux, touche cet objet et devine à quoi il sert.
  example: Le pilote affirme avoir vu un objet volant non identifié.
  otherSenses:
    - { minLevel: 3, text: "But d'une action, ou ce sur quoi porte une pensée, un sentiment." }
    - { minLevel: 2, text: "« Complément d'objet », groupe de mots sur lequel porte l'action du verbe." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui est placé devant ».
  etymology: Du latin médiéval objectum, participe de objicere, « jeter devant ».
  etymons: [{ dictId: latin, headword: objicere, meaning: jeter devant }]
  synonyms: [chose, article]
  family: [objectif, objectivité, objecter]
- headword: obliger
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Forcer quelqu'un à faire une chose, comme ranger sa chambre.
    2: Ne pas laisser à quelqu'un d'autre choix que d'agir d'une certaine façon.
    3: Mettre dans la nécessité de faire quelque chose, par la loi, la morale ou les circonstances.
    4: Imposer une conduite, en s'appuyant sur le sentiment du devoir autant que sur la force.
    5: Lier par un devoir et, couramment, forcer. Au sens strict, il s'adresse à une volonté libre de désobéir, que « contraindre » fait plier.
    6: En droit civil, lier une personne envers une autre, qui peut dès lors exiger d'elle une prestation ; par le contrat, les parties s'obligent elles-mêmes.
    7: Proprement « attacher », le verbe a dit le lien de la dette, puis celui de la reconnaissance ; d'où deux sens presque opposés, contraindre et rendre service.
  childExample: Personne ne peut t'obliger à jouer si tu n'en as pas envie.
  example: La loi peut obliger un pollueur à réparer les dégâts.
  otherSenses:
    - { minLevel: 4, register: formal, text: "Rendre service à quelqu'un, mériter sa reconnaissance." }
  plainEtymology: Vient d'un mot latin qui veut dire « attacher ».
  etymology: Du latin obligare, « lier, engager », formé sur ligare, « attacher ».
  etymons: [{ dictId: latin, headword: obligare, meaning: engager }, { dictId: latin, headword: ligare, meaning: attacher }]
  synonyms: [forcer, contraindre, astreindre]
  family: [obligation, obligatoire, obligeance]
- headword: observer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔭
  levels:
    1: Regarder longtemps et très attentivement, comme une fourmi à la loupe.
    2: Regarder avec attention pour apprendre ou comprendre.
    3: Examiner avec soin un être ou un phénomène afin de l'étudier ou de le surveiller.
    4: Porter sur les choses un regard patient et méthodique, en restant à distance.
    5: Considérer attentivement, d'où constater. Il vise le savoir, alors que « contempler » s'abandonne au spectacle et qu'« épier » se cache.
    6: En épistémologie, recueillir les faits tels qu'ils se présentent ; Claude Bernard définit l'expérience comme une observation provoquée pour contrôler une idée.
    7: L'idée latine de garder les yeux sur une chose a produit deux sens, respecter une règle et examiner un fait, que séparent les noms « observance » et « observation ».
  childExample: Avec ses jumelles, Nina peut observer les oiseaux.
  example: Ce télescope permet d'observer les anneaux de Saturne.
  otherSenses:
    - { minLevel: 3, text: "Respecter une règle, une loi, un usage." }
    - { minLevel: 3, text: "Remarquer, constater." }
  plainEtymology: Vient d'un mot latin qui veut dire « surveiller ».
  etymology: Du latin observare, « surveiller, respecter », formé sur servare, « garder ».
  etymons: [{ dictId: latin, headword: observare, meaning: surveiller }, { dictId: latin, headword: servare, meaning: garder }]
  synonyms: [examiner, regarder, scruter]
  family: [observation, observateur, observatoire]
- headword: obtenir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Réussir à avoir ce que tu voulais, comme la permission de jouer dehors.
    2: Arriver à avoir ce que l'on a demandé ou cherché.
    3: Parvenir à se faire accorder une chose, ou à atteindre un résultat.
    4: Entrer en possession de ce qu'on désirait, au terme d'efforts, de démarches ou de négociations.
    5: Parvenir à avoir ou à produire. Il suppose une recherche, que n'implique pas « recevoir », sans la résistance vaincue que marque « arracher ».
    6: Aboutir à un résultat par un procédé ; en horticulture, obtenir une variété, c'est la créer par croisement et sélection, d'où le titre d'obtenteur.
    7: Le latin signifiait surtout « tenir solidement » ; le français n'a retenu que le moment où l'on parvient à avoir, laissant la possession durable à « détenir ».
  childExample: Mélange du bleu et du jaune pour obtenir du vert.
  example: Après des années de procès, elle a fini par obtenir gain de cause.
  plainEtymology: Vient d'un mot latin qui veut dire « tenir solidement ».
  etymology: Du latin obtinere, « tenir fermement », refait d'après tenir.
  etymons: [{ dictId: latin, headword: obtinere, meaning: tenir fermement }]
  synonyms: [acquérir, gagner, décrocher]
  family: [obtention, tenir]
- headword: occasion
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Un moment qui tombe bien pour faire quelque chose, comme la neige pour sortir la luge.
    2: Circonstance qui permet de faire quelque chose.
    3: Concours de circonstances favorable à une action.
    4: Chance passagère offerte par le hasard, qu'il faut savoir reconnaître et saisir.
    5: Circonstance propice et, par extension, achat avantageux. Elle permet l'acte sans le produire comme la « cause » ni le déguiser comme le « prétexte ».
    6: Circonstance qui donne lieu à un effet ; chez Malebranche, les causes naturelles ne sont que les occasions de l'action de Dieu.
    7: Équivalent latin du kairos grec, le moment propice était figuré en divinité chevelue par-devant et chauve par-derrière, d'où « saisir l'occasion aux cheveux ».
  childExample: Il neige, c'est une bonne occasion de sortir la luge !
  example: Il a encore perdu une occasion de se taire.
  otherSenses:
    - { minLevel: 2, text: "Achat avantageux ; « d'occasion », qui n'est pas neuf." }
    - { minLevel: 2, text: "Événement particulier, comme une fête." }
  plainEtymology: Vient d'un mot latin qui désignait ce qui tombe au bon moment.
  etymology: Du latin occasio, « moment favorable », de la famille de cadere, « tomber ».
  etymons: [{ dictId: latin, headword: occasio, meaning: moment favorable }, { dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [chance, possibilité, aubaine]
  family: [occasionnel, occasionner, occasionnellement]
- headword: occuper
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Prendre une place, comme un gros chien couché sur tout le canapé.
    2: Remplir un espace ou un moment.
    3: Tenir une place, habiter un lieu ou remplir une durée.
    4: Remplir un lieu, un temps ou un esprit au point de les rendre indisponibles pour autre chose.
    5: Tenir un espace ; au figuré, une fonction ou l'attention. Il constate une présence de fait, sans le titre que suppose « posséder ».
    6: En droit international, placer de fait un territoire sous l'autorité d'une armée étrangère, ce qui n'en transfère pas la souveraineté.
    7: Le latin disait « s'emparer le premier » d'un lieu ou d'un bien sans maître ; la prise est devenue présence, puis emprise d'une tâche sur l'esprit.
  childExample: Ce grand lit va occuper toute la place dans ma chambre.
  example: Les grévistes ont décidé d'occuper l'usine jour et nuit.
  otherSenses:
    - { minLevel: 1, text: "« S'occuper de », prendre soin de, se charger de." }
    - { minLevel: 1, text: "Donner quelque chose à faire à quelqu'un." }
    - { minLevel: 3, text: "Se rendre maître d'un pays par les armes et y rester." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre avant les autres ».
  etymology: Du latin occupare, « s'emparer de ».
  etymons: [{ dictId: latin, headword: occupare, meaning: s'emparer de }]
  synonyms: [remplir, habiter, tenir]
  family: [occupation, occupant, inoccupé, préoccuper]
- headword: odeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu sens avec ton nez, comme quand un gâteau cuit.
    2: Ce qui se dégage d'une chose et que le nez perçoit.
    3: Émanation volatile d'un corps, perçue par l'odorat.
    4: Sensation olfactive, agréable ou non, douée d'un fort pouvoir d'évocation.
    5: Émanation sensible à l'odorat. Terme neutre entre « parfum » et « puanteur », il penche vers le désagréable quand rien ne le qualifie.
    6: En neurophysiologie, perception née de la fixation de molécules volatiles sur les récepteurs olfactifs, chacune en activant une combinaison particulière.
    7: L'émanation perçue par le nez a passé pour révéler l'état des âmes et des corps, de l'« odeur de sainteté » prêtée aux reliques jusqu'aux miasmes de l'ancienne médecine.
  childExample: Une bonne odeur de pain chaud me chatouille le nez.
  example: On prétend que l'argent n'a pas d'odeur.
  plainEtymology: Vient du latin « odor », qu'on retrouve dans « odorat ».
  etymology: Du latin odor, de même sens.
  etymons: [{ dictId: latin, headword: odor, meaning: odeur }]
  synonyms: [senteur, parfum, effluve]
  family: [odorat, odorant, inodore, déodorant]
- headword: œil
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👁️
  levels:
    1: Ce qui te sert à voir ; tu en as deux, que tu fermes pour dormir.
    2: Organe de la vue.
    3: Globe logé dans l'orbite, qui capte la lumière et permet la vision.
    4: Organe de la vision, tenu pour le miroir des sentiments et l'emblème de la vigilance.
    5: Organe qui voit et, par métonymie, attention ou jugement. Il est l'instrument dont le « regard » est l'acte et la « vue » la faculté.
    6: En optique physiologique, système où la cornée et le cristallin forment sur la rétine une image renversée, que cônes et bâtonnets convertissent en signaux nerveux.
    7: Le nom de l'organe de la vue doit son pluriel « yeux » à la seule évolution phonétique ; les composés imagés, tel « œils-de-bœuf », ont refait un pluriel régulier.
  childExample: Le pirate porte un bandeau noir sur un œil.
  example: Cette étoile n'est pas visible à l'œil nu.
  otherSenses:
    - { minLevel: 2, text: "Regard, attention ; « un coup d'œil », un regard rapide." }
    - { minLevel: 3, text: "Zone calme au centre d'un cyclone." }
  plainEtymology: Vient du latin « oculus », qu'on retrouve dans « oculiste ».
  etymology: Du latin oculus, de même sens.
  etymons: [{ dictId: latin, headword: oculus, meaning: œil }]
  family: [œillère, œillade, œillet, oculaire]
  forms: [yeux]
- headword: œuf
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🥚
  levels:
    1: Ce que pond la poule, avec une coquille, un blanc et un jaune.
    2: Ce que pondent les oiseaux et d'autres animaux, et d'où peut sortir un petit.
    3: Corps arrondi produit par une femelle ovipare, qui contient le germe et ses réserves nutritives.
    4: Enveloppe close où se forme un être vivant, aliment courant et symbole de renaissance.
    5: Produit de la ponte, de poule sauf précision ; au figuré, tout premier état d'une chose. Le biologiste le distingue de l'« ovule », non fécondé.
    6: En embryologie, cellule issue de la fécondation, ou zygote ; chez les reptiles et les oiseaux, des annexes et une coquille lui permettent de se développer hors de l'eau.
    7: Image de l'origine dans bien des cosmogonies, le produit de la ponte devient un concept général quand Harvey, au XVIIe siècle, en fait le point de départ de tout animal.
  childExample: La poule a pondu un œuf dans la paille.
  example: La révolte a été étouffée dans l'œuf.
  plainEtymology: Vient du latin « ovum », qu'on retrouve dans « ovale ».
  etymology: Du latin ovum, de même sens.
  etymons: [{ dictId: latin, headword: ovum, meaning: œuf }]
  family: [ovale, ovipare, ovule]
- headword: œuvre
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🖼️
  levels:
    1: Ce qu'un artiste a créé, comme un tableau, un livre ou une musique.
    2: Résultat du travail d'un artiste ou d'un écrivain.
    3: Production artistique ou littéraire ; ensemble des créations d'un auteur.
    4: Création qui porte la marque de son auteur et paraît destinée à lui survivre.
    5: Résultat d'une activité, surtout créatrice. Le mot met en avant l'esprit qui conçoit, « ouvrage » le métier qui exécute.
    6: En propriété intellectuelle, création de forme originale, protégée du seul fait de son existence, quels qu'en soient le genre ou le mérite.
    7: Du travail en général et de l'acte méritoire, le mot s'est élevé à la création ; Hannah Arendt oppose l'œuvre, qui bâtit un monde durable, au travail, aussitôt consommé.
  childExample: Au musée, il ne faut toucher aucune œuvre d'art.
  example: Cette romancière a été récompensée pour l'ensemble de son œuvre.
  otherSenses:
    - { minLevel: 3, text: "Travail, action ; « mettre en œuvre », appliquer." }
    - { minLevel: 3, text: "Action ou organisation charitable." }
    - { gender: masculine, minLevel: 4, text: "« Le gros œuvre », les fondations et la structure d'un bâtiment." }
  plainEtymology: Vient d'un mot latin qui veut dire « travail ».
  etymology: Du latin opera, « travail, activité », de opus, « ouvrage ».
  etymons: [{ dictId: latin, headword: opera, meaning: travail }, { dictId: latin, headword: opus, meaning: ouvrage }]
  synonyms: [création, ouvrage, production]
  family: [œuvrer, ouvrage, ouvrier, chef-d'œuvre]
- headword: officier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Un chef dans l'armée, comme un capitaine ou un général.
    2: Militaire qui a un grade élevé et qui commande.
    3: Militaire d'un grade au moins égal à celui de sous-lieutenant ou d'enseigne de vaisseau.
    4: Cadre de l'armée, investi d'un commandement et traditionnellement tenu à un code d'honneur.
    5: Titulaire d'un grade de commandement ou d'une charge publique. Dans l'armée, il conçoit et ordonne, tandis que le « sous-officier » encadre l'exécution.
    6: Dans le statut militaire français, membre de la catégorie supérieure de la hiérarchie, elle-même divisée en officiers subalternes, supérieurs et généraux.
    7: Sous l'Ancien Régime, c'était le détenteur d'un office, souvent acheté ; le sens de chef militaire l'a emporté, l'ancien survivant dans « officier ministériel ».
  childExample: Les soldats saluent l'officier qui les commande.
  example: Sorti de Saint-Cyr, il a fait une carrière d'officier.
  otherSenses:
    - { minLevel: 3, text: "Titulaire d'une fonction publique, dans la police ou l'état civil par exemple." }
    - { partOfSpeech: verb, minLevel: 4, text: "Célébrer une cérémonie religieuse ; exercer sa fonction." }
  plainEtymology: Vient d'un mot latin qui veut dire « devoir, fonction ».
  etymology: Du latin médiéval officiarius, dérivé de officium, « devoir, charge ».
  etymons: [{ dictId: latin, headword: officium, meaning: charge }]
  family: [office, officiel, sous-officier]
  forms: [officière]
- headword: offre
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que l'on propose à quelqu'un, comme trois billes contre une image.
    2: Proposition que l'on peut accepter ou refuser.
    3: Action de proposer un bien, un service ou un prix ; ce qui est proposé.
    4: Proposition présentée comme avantageuse, qui engage son auteur et attend une réponse.
    5: Fait de mettre une chose à la disposition d'autrui. Plus engageante que la « suggestion », elle se distingue de l'« offrande », don sans négociation.
    6: En droit des contrats, proposition ferme et précise, qui contient les éléments essentiels de l'accord, de sorte que l'acceptation suffit à le former.
    7: Tiré d'« offrir », ce nom de la proposition a délaissé l'idée de cadeau pour celle d'échange, jusqu'à former avec « demande » le couple fondateur de l'économie politique.
  childExample: Trois billes contre mon image ? J'accepte ton offre !
  example: Elle a envoyé son CV en réponse à une offre d'emploi.
  otherSenses:
    - { minLevel: 3, text: "Quantité de biens ou de services mis en vente sur un marché." }
  plainEtymology: Vient du verbe « offrir ».
  etymology: Tiré de offrir, du latin offerre, « présenter ».
  etymons: [{ dictId: latin, headword: offerre, meaning: présenter }]
  synonyms: [proposition]
  family: [offrir, offrande, offrant]
