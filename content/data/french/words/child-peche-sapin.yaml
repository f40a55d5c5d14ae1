- headword: pêche
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🍑
  levels:
    1: Fruit d'été rond et juteux, à la peau toute douce, avec un gros noyau.
    2: Fruit à peau veloutée et à chair blanche ou jaune, qui mûrit en été.
    3: Fruit charnu et parfumé, à peau duveteuse, dont le noyau dur est creusé de sillons.
    4: Fruit d'été fondant et velouté, auquel on compare un teint frais ou une peau douce.
    5: Fruit à noyau et, familièrement, vitalité. Son duvet la distingue de la nectarine et du brugnon, variétés lisses de la même espèce.
    6: En arboriculture, drupe de Prunus persica, qui continue de s'amollir après la récolte ; Montreuil la cultivait en espalier contre des murs accumulant la chaleur.
    7: Ce fruit velouté, domestiqué en Chine, fut pour les Romains la « pomme de Perse » ; seule l'usure phonétique l'a rendu homonyme de la capture du poisson.
  childExample: Je mords dans une pêche juteuse à la peau de velours.
  example: La nectarine n'est qu'une pêche à peau lisse.
  otherSenses:
    - { minLevel: 1, text: "Activité qui consiste à attraper des poissons." }
    - { minLevel: 2, text: "Ensemble des poissons que l'on a pris." }
    - { minLevel: 2, register: familiar, text: "« Avoir la pêche » : être en pleine forme." }
  plainEtymology: Le nom du fruit vient d'un mot latin qui veut dire « fruit de Perse ».
  etymology: Du latin persicum, « fruit de Perse ». L'homonyme est tiré du verbe pêcher, du latin piscari.
  etymons: [{ dictId: latin, headword: persicum, meaning: fruit de Perse }, { dictId: latin, headword: piscari, meaning: pêcher }]
  family: [pêcher]
- headword: peinture
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎨
  levels:
    1: Couleur liquide que tu étales avec un pinceau.
    2: Produit coloré que l'on étale sur du papier, une toile ou un mur.
    3: Matière liquide ou pâteuse, appliquée en couches pour colorer, décorer ou protéger une surface.
    4: Matière colorante dont on couvre un support, qu'il s'agisse de rénover un mur ou de créer une œuvre.
    5: Matière colorée et, par métonymie, art qui l'emploie ou œuvre produite. Elle recouvre le support, alors que la teinture l'imprègne.
    6: En technique picturale, dispersion de pigments dans un liant qui forme un film en séchant ; ce liant, huile, œuf, gomme ou résine, définit le procédé.
    7: Le mot unit la couleur étalée et l'art d'en faire des images ; longtemps comparé à la poésie, cet art est ramené par Maurice Denis, en 1890, à une surface couverte de couleurs.
  childExample: Je trempe mon pinceau dans la peinture rouge.
  example: Il faudra deux couches de peinture blanche pour couvrir ce mur.
  otherSenses:
    - { minLevel: 2, text: "Art de faire des tableaux." }
    - { minLevel: 2, text: "Tableau, œuvre d'un peintre." }
    - { minLevel: 4, text: "Description vivante d'un milieu ou d'un sentiment." }
  plainEtymology: Vient d'un mot latin de la famille du verbe « peindre ».
  etymology: D'une forme populaire du latin pictura, refaite sur pingere, « peindre ».
  etymons: [{ dictId: latin, headword: pictura, meaning: peinture }, { dictId: latin, headword: pingere, meaning: peindre }]
  family: [peindre, peintre, repeindre, pictural]
- headword: peluche
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧸
  levels:
    1: Animal en tissu tout doux, que tu serres contre toi pour dormir.
    2: Jouet mou, en forme d'animal, couvert d'un tissu à poils doux.
    3: Jouet rembourré, fait d'une étoffe qui imite la fourrure.
    4: Jouet moelleux fait pour être câliné, compagnon rassurant de la petite enfance.
    5: Jouet rembourré, nommé d'après son étoffe à longs poils. Elle ne devient un « doudou » que si l'enfant l'élit entre toutes.
    6: En psychologie de l'enfant, jouet doux qui tient souvent le rôle de l'objet transitionnel décrit par Winnicott, entre la présence maternelle et le monde extérieur.
    7: Le mot a désigné pendant des siècles une étoffe plus poilue que le velours ; le succès de l'ours rembourré, né vers 1902, l'a fait passer au jouet.
  childExample: Je dors avec ma peluche préférée, un lapin tout doux.
  example: Il a gagné à la fête foraine une énorme peluche en forme de panda.
  otherSenses:
    - { minLevel: 2, text: "Tissu à poils longs et doux." }
    - { minLevel: 3, text: "Petite boule de fibres qui se détache d'un tissu." }
  plainEtymology: Ce mot est un cousin du mot « poil ».
  etymology: Tiré de l'ancien français peluchier, « éplucher », qui remonte au latin pilus, « poil ».
  etymons: [{ dictId: latin, headword: pilus, meaning: poil }]
  family: [pelucheux, pelucher, éplucher]
- headword: perroquet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦜
  levels:
    1: Oiseau très coloré qui peut répéter les mots qu'il entend.
    2: Oiseau des pays chauds, au gros bec crochu, capable d'imiter la voix humaine.
    3: Oiseau grimpeur tropical, au plumage souvent éclatant, doué pour reproduire les sons.
    4: Oiseau imitateur, devenu le type de celui qui répète sans comprendre.
    5: Oiseau parleur et, au figuré, répétiteur machinal. Plus grand que la perruche, il imite la parole comme le singe imite les gestes.
    6: En sciences cognitives, psittaciforme capable d'apprentissage vocal ; le gris du Gabon étudié par Irene Pepperberg savait nommer des couleurs, des formes et de petites quantités.
    7: Sans doute tiré du prénom Pierre, le nom de l'oiseau parleur a évincé « papegai ». Descartes l'invoque pour montrer que proférer des mots n'est pas encore penser.
  childExample: Le perroquet du pirate répète tout ce qu'on dit.
  example: Ce perroquet gris du Gabon imite la sonnerie du téléphone.
  otherSenses:
    - { minLevel: 3, text: "Personne qui répète ce qu'elle a entendu sans le comprendre." }
  plainEtymology: Vient sans doute de « Perrot », un petit nom pour Pierre.
  etymology: Probablement diminutif de Perrot, forme familière du prénom Pierre, donné d'abord à l'oiseau comme nom propre.
  family: [perruche]
- headword: pétale
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌸
  levels:
    1: Chacun des morceaux doux et colorés autour du cœur d'une fleur.
    2: Chacune des parties fines et colorées qui forment une fleur.
    3: Chacune des pièces de la corolle, qui entourent les étamines et le pistil.
    4: Lame colorée d'une fleur, dont la finesse et la chute évoquent une beauté fragile.
    5: Pièce de la corolle et, par analogie, fine lamelle d'aliment. Il se distingue du sépale, d'ordinaire vert, qui appartient au calice.
    6: En biologie florale, pièce stérile du deuxième verticille, qui attire les pollinisateurs par ses pigments, son parfum et des motifs parfois visibles seulement dans l'ultraviolet.
    7: On parlait des « feuilles » d'une rose, d'où « effeuiller », avant que les botanistes n'imposent ce terme grec pour les pièces de la corolle.
  childExample: La rose se fane et perd un pétale.
  example: Un pétale de coquelicot, rouge et froissé, était tombé au pied du vase.
  plainEtymology: Vient d'un mot grec qui veut dire « feuille ».
  etymology: Du latin des botanistes petalum, pris au grec πέταλον, « feuille ».
  etymons: [{ dictId: latin, headword: petalum, meaning: feuille de métal }, { dictId: greek, headword: πέταλον, meaning: feuille }]
  family: [apétale]
- headword: phare
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Haute tour au bord de la mer, dont la lumière guide les bateaux la nuit.
    2: Tour qui porte une lumière puissante pour signaler la côte aux marins.
    3: Tour élevée sur une côte ou un écueil, munie d'un feu servant de repère à la navigation.
    4: Tour lumineuse dressée face à la mer, symbole de veille solitaire et de secours.
    5: Tour à feu ; au figuré, guide ou modèle. Il se voit du large, alors que la balise marque de près un danger ou un chenal.
    6: En signalisation maritime, feu de grande portée identifiable à son rythme et à sa couleur ; la lentille de Fresnel, installée à Cordouan en 1823, en a multiplié l'efficacité.
    7: L'île de Pharos, devant Alexandrie, a donné son nom à sa tour à feu, puis à toutes les autres ; Baudelaire l'applique aux grands artistes qui éclairent l'humanité.
  childExample: La lumière du phare tourne pour guider les bateaux.
  example: Le gardien du phare passait des semaines seul au milieu des flots.
  otherSenses:
    - { minLevel: 1, text: "Grosse lampe placée à l'avant d'une voiture." }
    - { minLevel: 4, text: "Personne ou chose qui sert de modèle ou de référence." }
  plainEtymology: Vient de Pharos, une île d'Égypte où se dressait une célèbre tour lumineuse.
  etymology: Du latin pharus, du grec Φάρος, nom de l'île qui portait la tour à feu d'Alexandrie.
  etymons: [{ dictId: latin, headword: pharus, meaning: phare }, { dictId: greek, headword: Φάρος, meaning: île de Pharos }]
  family: [gyrophare]
- headword: piano
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎹
  levels:
    1: Gros instrument de musique avec des touches blanches et noires.
    2: Instrument à clavier dont les touches font frapper de petits marteaux sur des cordes.
    3: Instrument de musique à clavier et à cordes frappées, droit ou à queue.
    4: Instrument à clavier capable de toutes les nuances, roi du concert romantique et meuble du salon bourgeois.
    5: Instrument à clavier et, par métonymie, art d'en jouer. Ses cordes sont frappées, alors que celles du clavecin sont pincées.
    6: En organologie, cordophone à clavier mis au point par Cristofori vers 1700 ; l'échappement libère le marteau juste avant la frappe, dont la vitesse règle l'intensité.
    7: Nommé pour son aptitude à jouer doux et fort, cet instrument à clavier n'a gardé que la première moitié de son nom ; « pianoforte » désigne aujourd'hui ses formes anciennes.
  childExample: J'appuie sur les touches blanches et noires du piano.
  example: La soliste s'installa devant le piano à queue.
  otherSenses:
    - { partOfSpeech: adverb, minLevel: 3, text: "En musique, doucement, avec peu de volume." }
  plainEtymology: Vient de l'italien « pianoforte », qui veut dire « doux et fort ».
  etymology: Abréviation de l'italien pianoforte, de piano, « doucement », issu du latin planus, « uni », et forte, « fort ».
  etymons: [{ dictId: latin, headword: planus, meaning: uni }]
  family: [pianiste, pianoter, pianissimo]
- headword: pieuvre
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🐙
  levels:
    1: Animal de la mer tout mou, avec huit longs bras à ventouses.
    2: Animal marin à huit bras, qui peut changer de couleur et cracher de l'encre.
    3: Mollusque marin sans coquille, dont la tête porte huit bras garnis de ventouses.
    4: Mollusque à huit bras, longtemps peint en monstre, aujourd'hui admiré pour son intelligence.
    5: Céphalopode à huit bras ; au figuré, organisation qui étend partout son emprise. « Poulpe », qui désigne le même animal, reste le mot des pêcheurs et des cuisiniers.
    6: En neurobiologie, céphalopode octopode dont la majorité des neurones se trouve dans les bras ; ses capacités d'apprentissage ont évolué indépendamment de celles des vertébrés.
    7: Ce nom guernesiais du poulpe entre en français en 1866 avec Les Travailleurs de la mer, cas rare d'un mot dialectal imposé par un seul roman.
  childExample: La pieuvre attrape un crabe avec ses huit bras.
  example: La pieuvre lâcha un nuage d'encre et replia ses huit bras sous un rocher.
  plainEtymology: Vient de mots grecs qui veulent dire « plusieurs pieds ».
  etymology: Mot normand répandu par Victor Hugo, issu du latin polypus, pris au grec πολύπους, « à plusieurs pieds ».
  etymons: [{ dictId: latin, headword: polypus, meaning: poulpe }, { dictId: greek, headword: πολύπους, meaning: à plusieurs pieds }]
  synonyms: [poulpe]
  family: [poulpe, polype]
- headword: pinceau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🖌️
  levels:
    1: Petit bâton avec des poils au bout, pour peindre.
    2: Outil fait d'une touffe de poils fixée à un manche, pour étaler la peinture ou la colle.
    3: Instrument formé d'un faisceau de poils ou de fibres, servant à appliquer une couleur, un vernis ou un fard.
    4: Outil à poils du peintre, qui transmet à la toile les moindres inflexions de la main.
    5: Outil à peindre et, par métonymie, manière d'un peintre. Souple et effilé, il s'oppose dans l'atelier à la brosse, plus raide.
    6: Dans les arts de l'Asie orientale, touffe de poils emmanchée commune à l'écriture et à la peinture ; pression et vitesse y modulent un trait sans repentir possible.
    7: L'outil du peintre est une « petite queue » latine, étrangère à « pincer » ; le même étymon a donné l'anglais pencil et le nom de la moisissure dont on tire la pénicilline.
  childExample: Je rince mon pinceau avant de changer de couleur.
  example: L'aquarelliste choisit un pinceau en poils de martre.
  otherSenses:
    - { minLevel: 4, text: "Étroit faisceau de lumière." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite queue », à cause de sa touffe de poils.
  etymology: D'une forme populaire du latin penicillus, « pinceau », proprement « petite queue ».
  etymons: [{ dictId: latin, headword: penicillus, meaning: pinceau }]
  synonyms: [brosse]
  forms: [pinceaux]
- headword: pirate
  partOfSpeech: noun
  gender: both
  minLevel: 1
  emoji: 🏴‍☠️
  levels:
    1: Bandit des mers qui attaque les bateaux pour voler leurs trésors.
    2: Marin hors-la-loi qui attaque et pille les navires.
    3: Aventurier qui court les mers pour s'emparer des navires et de leur cargaison.
    4: Brigand des mers, que le roman et le cinéma ont changé en figure de la liberté rebelle.
    5: Pillard des mers et, par extension, quiconque détourne ou copie illégalement. Il agit pour son compte, alors que le corsaire est mandaté par un État.
    6: En droit international, auteur de violences commises en haute mer, à des fins privées, contre un autre navire ; tout État peut l'arrêter et le juger.
    7: Étymologiquement « celui qui tente sa chance », le brigand des mers est pour Cicéron l'ennemi commun de tous, envers qui nul serment n'oblige.
  childExample: Le pirate à la jambe de bois cache son trésor sur une île.
  example: Le pirate fit hisser le pavillon noir avant l'abordage.
  otherSenses:
    - { minLevel: 3, text: "Personne qui s'introduit illégalement dans un système informatique." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Copié ou diffusé sans autorisation." }
  plainEtymology: Vient d'un mot grec qui veut dire « celui qui tente sa chance ».
  etymology: Du latin pirata, pris au grec πειρατής, de la famille de πεῖρα, « tentative ».
  etymons: [{ dictId: latin, headword: pirata, meaning: pirate }, { dictId: greek, headword: πειρατής, meaning: brigand }, { dictId: greek, headword: πεῖρα, meaning: tentative }]
  synonyms: [forban, flibustier]
  family: [pirater, piraterie, piratage]
- headword: piscine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏊
  levels:
    1: Grand bassin plein d'eau où l'on se baigne et où l'on apprend à nager.
    2: Bassin construit pour nager, en plein air ou dans un bâtiment.
    3: Bassin artificiel destiné à la natation ou à la baignade ; établissement qui l'abrite.
    4: Bassin de baignade, équipement populaire quand il est public, signe d'aisance quand il est privé.
    5: Bassin de natation et, par analogie, cuve où refroidit le combustible nucléaire. Le mot couvre tout l'établissement, dont le bassin n'est qu'une partie.
    6: En ingénierie sportive, bassin à eau filtrée et désinfectée en circuit fermé ; les records y sont homologués séparément sur vingt-cinq et sur cinquante mètres.
    7: Vivier à poissons en latin, puis bassin de purification dans la langue biblique, le mot ne désigne couramment un lieu de natation que depuis le XIXe siècle.
  childExample: Je mets mon bonnet de bain pour nager à la piscine.
  example: Elle fait quarante longueurs chaque matin à la piscine municipale.
  plainEtymology: Vient d'un mot latin qui désignait un bassin à poissons.
  etymology: Du latin piscina, « vivier, bassin », dérivé de piscis, « poisson ».
  etymons: [{ dictId: latin, headword: piscina, meaning: vivier }, { dictId: latin, headword: piscis, meaning: poisson }]
  synonyms: [bassin]
  family: [pisciniste, pisciculture]
- headword: plonger
  partOfSpeech: verb
  minLevel: 2
  emoji: 🤿
  levels:
    1: Sauter dans l'eau, la tête et les bras en avant.
    2: Se jeter dans l'eau ou descendre sous sa surface.
    3: S'enfoncer entièrement dans l'eau, en s'y élançant ou pour y évoluer en profondeur.
    4: Entrer d'un coup dans l'eau, d'un mouvement résolu qui engage tout le corps.
    5: S'enfoncer dans l'eau ; au figuré, s'absorber ou chuter. Il suppose d'ordinaire un élan voulu, tandis que « couler » et « sombrer » sont subis.
    6: En physiologie, s'immerger en apnée ou avec un appareil, sous une pression qui croît d'un bar tous les dix mètres ; l'immersion du visage ralentit le cœur.
    7: Le verbe de l'immersion est bâti sur le nom du plomb, qui leste sondes et filets ; l'idée de descente verticale l'a étendu au regard, puis à la caméra.
  childExample: J'ose enfin plonger la tête la première dans le grand bassin.
  example: Le cachalot peut plonger à plus de mille mètres de profondeur.
  otherSenses:
    - { minLevel: 2, text: "Enfoncer quelque chose dans un liquide." }
    - { minLevel: 3, text: "Mettre brusquement dans un état, comme l'obscurité ou la tristesse." }
    - { minLevel: 3, text: "« Se plonger dans » : se consacrer entièrement à une activité." }
  plainEtymology: Vient du nom latin du plomb, un métal qui coule tout droit au fond de l'eau.
  etymology: D'un verbe du latin populaire dérivé de plumbum, « plomb ».
  etymons: [{ dictId: latin, headword: plumbum, meaning: plomb }]
  synonyms: [immerger]
  family: [plongeon, plongeur, plongée, plongeoir]
- headword: pluie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌧️
  levels:
    1: Gouttes d'eau qui tombent des nuages et mouillent tout.
    2: Eau qui tombe du ciel sous forme de gouttes.
    3: Précipitation d'eau liquide provenant de la condensation de la vapeur dans l'atmosphère.
    4: Eau tombant du ciel, bienfait pour le cultivateur, image de l'ennui ou du chagrin pour le citadin.
    5: Chute d'eau en gouttes ; au figuré, abondance de choses qui s'abattent. Fine, c'est une bruine ; brusque et brève, une averse.
    6: En météorologie, précipitation liquide en gouttes de plus d'un demi-millimètre ; un millimètre recueilli équivaut à un litre par mètre carré.
    7: L'eau du ciel fut pensée comme un don divin fécondant la terre ; Verlaine en fait l'écho d'une peine sans cause, en jouant sur la proximité de « pleuvoir » et de « pleurer ».
  childExample: J'ai oublié mon parapluie et la pluie m'a tout mouillé.
  example: Une pluie battante fouettait les vitres.
  otherSenses:
    - { minLevel: 3, text: "Grande quantité de choses qui tombent ou arrivent en même temps." }
  plainEtymology: Vient du latin « pluvia », que l'on reconnaît dans « pluvieux ».
  etymology: D'une forme populaire du latin pluvia, de pluere, « pleuvoir ».
  etymons: [{ dictId: latin, headword: pluvia, meaning: pluie }, { dictId: latin, headword: pluere, meaning: pleuvoir }]
  synonyms: [averse, ondée]
  family: [pleuvoir, pluvieux, parapluie, pluvial]
- headword: plume
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪶
  levels:
    1: Chacune des choses douces et légères qui couvrent le corps d'un oiseau.
    2: Tige souple bordée de fils très fins, qui tient chaud à l'oiseau et l'aide à voler.
    3: Production de la peau des oiseaux, formée d'un axe portant des barbes.
    4: Élément du revêtement des oiseaux, parure recherchée et type même de la légèreté.
    5: Pièce du plumage et, par métonymies, instrument, style puis personne de l'écrivain. Les plus grandes sont les pennes, les plus fines forment le duvet.
    6: En biologie, phanère ramifié de kératine, dont les barbules s'accrochent en une lame continue ; les fossiles montrent qu'elle est apparue chez les dinosaures avant le vol.
    7: Le latin ne nommait ainsi que le duvet ; le français a étendu le mot à tout le plumage aux dépens de « penne », puis l'a gardé pour l'outil d'écriture devenu métallique.
  childExample: Le pigeon a perdu une plume en s'envolant.
  example: Une longue plume d'autruche ornait son chapeau.
  otherSenses:
    - { minLevel: 2, text: "Pointe de métal d'un stylo, qui sert à écrire à l'encre." }
    - { minLevel: 4, text: "Manière d'écrire d'un auteur ; l'auteur lui-même." }
  plainEtymology: Vient d'un mot latin qui veut dire « duvet ».
  etymology: Du latin pluma, « duvet, petite plume ».
  etymons: [{ dictId: latin, headword: pluma, meaning: duvet }]
  synonyms: [penne]
  family: [plumage, plumer, plumeau, plumier]
- headword: poésie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Façon de jouer avec les mots et les rimes pour qu'ils chantent.
    2: Art d'écrire des textes où les sons, le rythme et les images créent des émotions.
    3: Genre littéraire, en vers ou en prose, qui travaille le rythme, les sonorités et les images.
    4: Art du langage qui suggère plus qu'il n'explique, et où la forme est inséparable du sens.
    5: Art du langage rythmé et, par extension, charme qui émeut. Elle ne se réduit pas à la versification, simple technique ; le poème en est une réalisation.
    6: En théorie littéraire, discours où domine, selon Jakobson, l'attention portée au message pour lui-même, les équivalences de sons et de rythmes organisant la suite des mots.
    7: Proprement « fabrication », elle couvrait chez Aristote l'épopée et le théâtre ; la modernité a resserré cet art du langage sur le lyrisme, tout en le détachant du vers.
  childExample: J'aime la poésie, surtout quand les mots riment.
  example: Rimbaud renonça à la poésie vers l'âge de vingt ans.
  otherSenses:
    - { minLevel: 1, text: "Petit texte, souvent avec des rimes, que l'on apprend et que l'on récite." }
    - { minLevel: 4, text: "Beauté émouvante d'un lieu, d'un moment ou d'une œuvre." }
  plainEtymology: Vient d'un mot grec qui veut dire « création ».
  etymology: Du latin poesis, pris au grec ποίησις, « création », de ποιέω, « faire ».
  etymons: [{ dictId: latin, headword: poesis, meaning: poésie }, { dictId: greek, headword: ποίησις, meaning: création }, { dictId: greek, headword: ποιέω, meaning: faire }]
  family: [poème, poète, poétique]
- headword: poire
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍐
  levels:
    1: Fruit juteux, mince en haut et bien rond en bas.
    2: Fruit à pépins, de forme allongée, à la chair sucrée et fondante.
    3: Fruit charnu à pépins, renflé à la base et aminci vers la queue.
    4: Fruit à pépins fondant, qui n'est à point que peu de temps et figure dans maintes locutions familières.
    5: Fruit à pépins et, par analogie, objet renflé. Sa chair, plus fondante que celle de la pomme, est aussi plus granuleuse.
    6: En pomologie, fruit de Pyrus communis, dont le grain vient de cellules lignifiées ; on la cueille ferme, car elle mûrit mieux hors de l'arbre.
    7: Fruit favori de La Quintinie au potager de Versailles, elle devint une arme politique lorsque Philipon, en 1831, lui donna les traits de Louis-Philippe.
  childExample: Cette poire est fine en haut et toute ronde en bas.
  example: La williams est une poire d'été très parfumée.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "Personne naïve, dont on profite facilement." }
  plainEtymology: Vient de « pirum », le nom latin de ce fruit.
  etymology: Du latin pirum, dont le pluriel pira est devenu un féminin.
  etymons: [{ dictId: latin, headword: pirum, meaning: poire }]
  family: [poirier, poiré]
- headword: poli
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui dit « bonjour », « s'il te plaît » et « merci ».
    2: Qui a de bonnes manières et montre du respect aux autres.
    3: Qui observe, dans ses paroles et sa conduite, les règles du savoir-vivre.
    4: Respectueux des usages, avec une correction qui n'exclut pas la froideur.
    5: Conforme aux bons usages. Il peut s'en tenir aux formes, alors que « courtois » ajoute la délicatesse et « aimable » le désir de plaire.
    6: En pragmatique, qualifie un locuteur ou un énoncé qui ménage la face d'autrui, par exemple en déguisant un ordre en question, selon le modèle de Brown et Levinson.
    7: De la surface rendue lisse, l'adjectif est passé à l'esprit cultivé et aux nations civilisées, avant de se restreindre aux bonnes manières ; il ne doit rien au grec polis.
  childExample: Un enfant poli dit toujours bonjour et merci.
  example: Même avec les clients les plus grossiers, ce vendeur reste poli.
  otherSenses:
    - { minLevel: 2, text: "Rendu lisse et brillant par le frottement." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendu lisse ».
  etymology: Participe de polir, du latin polire, avec le sens figuré de politus, « lisse, raffiné ».
  etymons: [{ dictId: latin, headword: polire, meaning: rendre lisse }, { dictId: latin, headword: politus, meaning: raffiné }]
  synonyms: [courtois, civil, respectueux]
  childSynonyms: [respectueux]
  family: [politesse, poliment, impoli, polir]
  forms: [polie]
- headword: pomme
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍎
  levels:
    1: Fruit rond et croquant, rouge, jaune ou vert, avec des pépins.
    2: Fruit rond à pépins, dont on fait de la compote, du jus et du cidre.
    3: Fruit à pépins, à chair ferme, douce ou acidulée, cultivé dans les régions tempérées.
    4: Fruit rond des vergers, le plus ordinaire de tous, et pourtant symbole de tentation et de discorde.
    5: Fruit à pépins et, par analogie, objet arrondi. Fruit par excellence, elle prête son nom à d'autres productions, du cône du pin au tubercule.
    6: En botanique, fruit complexe de Malus domestica, dont la chair provient surtout des tissus entourant l'ovaire ; son principal ancêtre sauvage pousse en Asie centrale.
    7: Le latin pomum valait pour tout fruit ; il s'est fixé en Gaule sur celui-ci, évinçant malum. La Genèse ne le nomme pas, mais l'Occident y a vu le fruit défendu.
  childExample: Blanche-Neige croque la pomme empoisonnée.
  example: La reinette est une pomme idéale pour la tarte Tatin.
  otherSenses:
    - { minLevel: 1, text: "« Pomme de terre » : légume qui pousse sous la terre et dont on fait les frites." }
    - { minLevel: 1, text: "« Pomme de pin » : cône à écailles dures qui contient les graines du pin." }
    - { minLevel: 3, text: "Embout percé de trous d'une douche ou d'un arrosoir." }
  plainEtymology: Vient d'un mot latin qui désignait n'importe quel fruit.
  etymology: Du latin pomum, « fruit », par son pluriel poma.
  etymons: [{ dictId: latin, headword: pomum, meaning: fruit }]
  family: [pommier, pommette, pommeau, pommade]
- headword: pompier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧑‍🚒
  levels:
    1: Personne qui arrive en camion rouge pour éteindre le feu et sauver les gens.
    2: Personne chargée de combattre les incendies et de porter secours.
    3: Membre d'un corps organisé qui intervient lors des incendies, des accidents et des catastrophes.
    4: Sauveteur qui lutte contre le feu, figure populaire du courage et du dévouement.
    5: Soldat du feu et, au figuré, personne appelée pour éteindre une crise. « Sapeur-pompier » est l'appellation officielle en France.
    6: En sécurité civile, agent des services d'incendie et de secours ; en France, il est le plus souvent volontaire, mais militaire à Paris et à Marseille.
    7: D'abord fabricant de pompes, puis homme qui les manœuvre contre le feu ; son casque, rappelant ceux des héros peints, aurait valu son sobriquet à l'art académique.
  childExample: Le pompier déroule son tuyau pour éteindre le feu.
  example: Lance à la main, un pompier progressait dans l'immeuble en flammes.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 5, text: "D'un académisme emphatique, en parlant d'un art ou d'un style." }
  plainEtymology: Vient de « pompe », la machine qui envoyait l'eau sur les flammes.
  etymology: Dérivé de pompe, « machine à élever l'eau », avec le suffixe de métier -ier.
  synonyms: [sapeur-pompier]
  family: [pompe, pomper]
  forms: [pompière]
- headword: potager
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🥬
  levels:
    1: Coin du jardin où poussent les salades, les carottes et les tomates.
    2: Jardin où l'on cultive des légumes.
    3: Terrain réservé à la culture des légumes et de quelques fruits pour la consommation familiale.
    4: Jardin nourricier, qui évoque le soin quotidien et le plaisir de se suffire à soi-même.
    5: Jardin de légumes, par opposition au verger et au jardin d'agrément. Il nourrit une maison, tandis que le maraîchage produit pour la vente.
    6: Dans l'art des jardins, enclos vivrier divisé en carrés, dont les murs créent des microclimats ; celui du roi, à Versailles, fournissait des primeurs hors saison.
    7: Le jardin de légumes tient son nom de ce qui cuit au pot ; le mot a aussi désigné le cuisinier des potages et le fourneau où ils mijotaient.
  childExample: Papi fait pousser des radis et des salades dans son potager.
  example: Grâce à son potager, elle n'achète aucun légume de tout l'été.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Se dit des plantes cultivées comme légumes." }
  plainEtymology: Vient de « potage », car on y fait pousser les légumes de la soupe.
  etymology: Dérivé de potage, au sens ancien d'« aliments cuits au pot ».
  family: [potage, pot, potée]
  forms: [potagère]
- headword: pouce
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👍
  levels:
    1: Le plus gros doigt de la main, celui que sucent les bébés.
    2: Doigt court et épais, qui peut se placer en face des quatre autres.
    3: Premier doigt de la main, formé de deux phalanges et opposable aux autres.
    4: Doigt le plus fort de la main, indispensable à la prise, que l'on lève en signe d'approbation.
    5: Premier doigt et, par métonymie, ancienne mesure, d'où l'idée de très petite distance. Au pied, on parle plutôt de gros orteil.
    6: En anatomie, premier rayon de la main ; son articulation en selle avec le trapèze permet l'opposition, condition de la pince de précision.
    7: Ce doigt fournit le douzième du pied dans les anciennes mesures. Le geste qui, baissé, condamnerait le gladiateur doit plus à un tableau de Gérôme qu'aux textes latins.
  childExample: Le bébé s'endort en suçant son pouce.
  example: Il tenait l'aiguille entre le pouce et l'index.
  otherSenses:
    - { minLevel: 3, text: "Mesure de longueur anglo-saxonne qui vaut 2,54 centimètres." }
    - { minLevel: 2, text: "« Coup de pouce » : petite aide." }
    - { partOfSpeech: interjection, minLevel: 1, text: "Mot que l'on crie pour arrêter un moment le jeu." }
  plainEtymology: Vient de « pollex », le nom latin de ce doigt.
  etymology: Du latin pollex, à l'accusatif pollicem.
  etymons: [{ dictId: latin, headword: pollex, meaning: pouce }]
- headword: poulain
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐴
  levels:
    1: Bébé cheval aux longues jambes fines.
    2: Petit du cheval et de la jument.
    3: Jeune cheval, jusqu'à l'âge de trois ans environ.
    4: Jeune cheval pas encore dressé, image d'une vigueur folâtre et pleine de promesses.
    5: Jeune cheval ; au figuré, débutant que soutient un aîné. On mise sur lui, alors que le « dauphin » est appelé à succéder.
    6: En élevage équin, produit de la jument, né après onze mois de gestation ; debout en une heure environ, il dépend du colostrum pour ses premiers anticorps.
    7: Le latin pullus valait pour tout petit d'animal ; le français en a réparti les dérivés entre l'écurie, avec ce nom du jeune cheval, et la basse-cour, avec « poule » et « poussin ».
  childExample: Le poulain galope à côté de sa mère, la jument.
  example: La jument a mis bas cette nuit un poulain alezan.
  otherSenses:
    - { minLevel: 4, text: "Débutant prometteur que soutient un entraîneur ou une personne influente." }
  plainEtymology: Vient d'un mot latin qui désignait le petit d'un animal.
  etymology: D'un dérivé tardif du latin pullus, « petit d'un animal ».
  etymons: [{ dictId: latin, headword: pullus, meaning: petit d'un animal }]
  family: [pouliche, pouliner, poulinière]
- headword: poule
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐔
  levels:
    1: Oiseau de la ferme qui pond des œufs et fait « cot cot ».
    2: Femelle du coq, que l'on élève pour ses œufs et sa viande.
    3: Oiseau de basse-cour femelle, aux ailes courtes et à petite crête, qui caquette et glousse.
    4: Femelle du coq, à qui la langue prête une sollicitude maternelle excessive et peu de courage.
    5: Femelle adulte du coq et, par extension, de certains gibiers. « Poulet » désigne le jeune, de l'un ou l'autre sexe, élevé pour sa chair.
    6: En éthologie, gallinacé domestique originaire d'Asie du Sud-Est, chez lequel fut décrit l'ordre des coups de bec, modèle des hiérarchies de dominance.
    7: D'un mot signifiant « jeune animal », ce nom de la femelle du coq a supplanté « géline » ; mise au pot, elle résume la légende du bon roi Henri.
  childExample: La poule couve ses œufs en attendant ses poussins.
  example: Chaque poule de la basse-cour pond presque un œuf par jour.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "« Poule mouillée » : personne peureuse." }
    - { minLevel: 3, text: "Groupe d'équipes qui se rencontrent toutes dans une compétition." }
  plainEtymology: Vient d'un mot latin qui désignait un jeune animal.
  etymology: Du féminin du latin pullus, « petit d'un animal, poulet ».
  etymons: [{ dictId: latin, headword: pullus, meaning: petit d'un animal }]
  family: [poulet, poulailler, poularde, poussin]
- headword: poupée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪆
  levels:
    1: Jouet qui ressemble à une petite personne, que l'on habille et que l'on coiffe.
    2: Jouet en forme de bébé, d'enfant ou d'adulte.
    3: Figurine à forme humaine, servant de jouet ou d'objet de collection.
    4: Figurine humaine à laquelle l'enfant prête vie, et dont la joliesse figée peut aussi troubler.
    5: Figurine à jouer et, par analogie, pansement autour d'un doigt. Elle se manie directement, sans les fils ni le public de la marionnette.
    6: En archéologie, figurine humaine souvent articulée, trouvée notamment dans des tombes de jeunes filles romaines ; il est parfois difficile d'y départager le jouet de l'offrande.
    7: Le latin nommait d'un même mot la fillette et sa figurine ; de son diminutif vient la « pupille » de l'œil, où chacun se voit en miniature.
  childExample: Lina habille sa poupée et lui brosse les cheveux.
  example: L'antiquaire vend une poupée de porcelaine aux yeux de verre.
  plainEtymology: Vient d'un mot latin qui veut dire « petite fille ».
  etymology: Dérivé d'une forme populaire du latin pupa, « petite fille, poupée ».
  etymons: [{ dictId: latin, headword: pupa, meaning: petite fille }]
  synonyms: [poupon]
  family: [poupon, pouponner, poupin]
- headword: poussin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐤
  levels:
    1: Bébé de la poule, souvent tout jaune, qui vient de sortir de l'œuf.
    2: Petit de la poule et du coq, encore couvert de duvet.
    3: Très jeune poulet, dans les jours qui suivent l'éclosion.
    4: Petit de la poule à peine éclos, image attendrissante de la fragilité.
    5: Petit de la poule et, par extension, de tout oiseau. Il évoque un jeune qui trotte déjà, « oisillon » celui qui reste au nid.
    6: En éthologie, jeune oiseau nouvellement éclos ; celui de la poule, nidifuge, s'attache par empreinte au premier objet mobile qu'il suit.
    7: Issu d'un diminutif latin, sans rapport avec « pousser », le nom du petit de la poule est devenu terme de tendresse, puis catégorie d'âge dans le sport.
  childExample: Un poussin tout jaune sort de son œuf.
  example: La poule abrita sous son aile le dernier poussin de la couvée.
  otherSenses:
    - { minLevel: 2, text: "Jeune sportif d'une catégorie réservée aux enfants d'environ dix ans." }
  plainEtymology: Vient d'un mot latin qui veut dire « tout petit poulet ».
  etymology: Du bas latin pullicenus, diminutif de pullus, « petit d'un animal ».
  etymons: [{ dictId: latin, headword: pullicenus, meaning: jeune poulet }, { dictId: latin, headword: pullus, meaning: petit d'un animal }]
  family: [poule, poulet, poussinière]
- headword: princesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👸
  levels:
    1: Fille d'un roi et d'une reine.
    2: Fille d'un roi, ou femme d'un prince.
    3: Femme appartenant à une famille souveraine, ou régnant sur une principauté.
    4: Femme de sang royal, dont les contes ont fait un idéal de beauté et de destin privilégié.
    5: Femme d'une maison souveraine et, ironiquement, personne exigeante. Le titre marque un rang, sans impliquer le trône comme celui de reine.
    6: Dans l'analyse structurale du conte, fille de roi qui, chez Propp, occupe le rôle du personnage recherché, objet de la quête et récompense du héros.
    7: Ce titre des femmes de maison souveraine, longtemps gages d'alliances dynastiques, a fini par désigner plaisamment l'État, aux frais duquel on voyage.
  childExample: Le roi et la reine ont une fille, la princesse Aurore.
  example: En épousant Rainier III, Grace Kelly devint princesse de Monaco.
  plainEtymology: Vient de « prince », d'un mot latin qui veut dire « le premier ».
  etymology: Féminin de prince, du latin princeps, « le premier, le chef ».
  etymons: [{ dictId: latin, headword: princeps, meaning: le premier }]
  family: [prince, princier, principauté]
- headword: printemps
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌷
  levels:
    1: Saison où les fleurs s'ouvrent et où les feuilles repoussent.
    2: Saison douce qui suit l'hiver et précède l'été.
    3: Saison où la végétation reprend, de l'équinoxe de mars au solstice de juin sous nos latitudes.
    4: Saison du renouveau de la nature, associée à la jeunesse, à l'amour et à l'espoir.
    5: Saison qui succède à l'hiver ; au figuré, jeunesse ou élan de liberté d'un peuple. « Renouveau » en est le synonyme poétique.
    6: En phénologie, saison du débourrement, des floraisons et du retour des migrateurs ; le réchauffement l'avance, au risque de désynchroniser les espèces qui dépendent les unes des autres.
    7: Ce « premier temps » de l'année a évincé « primevère », restée à la fleur ; la saison des reverdies médiévales prête son nom aux soulèvements, de 1848 à Prague.
  childExample: Au printemps, les bourgeons s'ouvrent et les hirondelles reviennent.
  example: Chaque printemps, les Japonais célèbrent la floraison des cerisiers.
  otherSenses:
    - { minLevel: 4, register: formal, text: "Année d'âge, surtout en parlant d'une personne jeune." }
  plainEtymology: Vient de deux mots latins qui veulent dire « premier temps ».
  etymology: De l'ancien français prins tans, du latin primus, « premier », et tempus, « temps, saison ».
  etymons: [{ dictId: latin, headword: primus, meaning: premier }, { dictId: latin, headword: tempus, meaning: temps }]
  synonyms: [renouveau]
  family: [printanier]
- headword: puzzle
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧩
  levels:
    1: Image découpée en petits morceaux qu'il faut remettre ensemble.
    2: Jeu de patience où l'on assemble des pièces pour refaire une image.
    3: Jeu composé de fragments découpés qui s'emboîtent d'une seule manière pour reconstituer un dessin.
    4: Jeu d'assemblage où chaque pièce ne prend son sens qu'une fois l'ensemble reconstitué.
    5: Jeu de pièces à emboîter ; au figuré, faits épars à relier. Il suppose une image préexistante, alors que la mosaïque en crée une.
    6: Jeu d'assemblage dont la solution est garantie d'avance ; en épistémologie, Kuhn y compare pour cette raison les problèmes de la science normale.
    7: Né au XVIIIe siècle de cartes de géographie découpées, ce jeu d'assemblage porte un nom qui désigne en anglais toute énigme ; Perec en fait le principe de La Vie mode d'emploi.
  childExample: Il manque une pièce pour finir mon puzzle.
  example: Elle commence toujours un puzzle de mille pièces par les bords.
  otherSenses:
    - { minLevel: 4, text: "Ensemble de faits dispersés qu'il faut relier pour comprendre une affaire." }
  plainEtymology: Vient d'un mot anglais qui veut dire « énigme ».
  etymology: Emprunté à l'anglais puzzle, « énigme », de to puzzle, « embarrasser ».
- headword: pyjama
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Habit tout doux que tu mets pour dormir.
    2: Vêtement de nuit fait d'un haut et d'un pantalon.
    3: Tenue de nuit ou d'intérieur, ample et légère, généralement en deux pièces.
    4: Tenue de nuit qui évoque l'intimité, le repos ou, portée en plein jour, le laisser-aller.
    5: Ensemble pour dormir. Son pantalon le distingue de la chemise de nuit, et la robe de chambre se passe par-dessus.
    6: En histoire de la mode, ensemble de nuit à pantalon ; sa version de plage, dans l'entre-deux-guerres, contribua à faire admettre le pantalon féminin.
    7: Pantalon ample porté de jour en Inde, il devint tenue de nuit chez les Britanniques ; le mot, qui signifie « vêtement de jambe », a fini par inclure la veste.
  childExample: Après le bain, je mets mon pyjama et je vais au lit.
  example: Tiré du lit par la sonnette, il ouvrit en pyjama rayé.
  plainEtymology: Vient de mots persans qui veulent dire « vêtement de jambe ».
  etymology: De l'anglais pyjamas, pris à l'hindoustani, d'un composé persan signifiant « vêtement de jambe ».
- headword: queue
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Partie qui dépasse à l'arrière d'un animal, et que le chien remue quand il est content.
    2: Partie allongée qui prolonge l'arrière du corps de nombreux animaux.
    3: Appendice postérieur qui, chez les vertébrés, fait suite à la colonne vertébrale.
    4: Extrémité arrière d'un animal, qui lui sert de balancier ou de gouvernail et trahit son humeur.
    5: Appendice arrière d'un animal et, par analogie, tout prolongement ou toute fin. Elle s'oppose alors à la tête, d'un train comme d'un classement.
    6: En anatomie comparée, région du corps située en arrière de l'anus, caractère commun aux chordés ; l'embryon humain en possède une, dont le coccyx est le vestige.
    7: Le nom de l'appendice animal a donné « couard », qui la porte basse. Son sens de file d'attente, répandu sous la Révolution, est passé tel quel en anglais.
  childExample: Mon chien remue la queue quand il est content.
  example: La vache chassait les mouches à coups de queue.
  otherSenses:
    - { minLevel: 1, text: "File de personnes qui attendent leur tour." }
    - { minLevel: 2, text: "Tige d'un fruit ou d'une fleur ; manche d'une casserole." }
    - { minLevel: 2, text: "Partie arrière d'un train, d'un avion ou d'un cortège." }
    - { minLevel: 3, text: "Long bâton avec lequel on joue au billard." }
  plainEtymology: Vient du latin « cauda », qui avait le même sens.
  etymology: De coda, variante du latin cauda, « queue ».
  etymons: [{ dictId: latin, headword: cauda, meaning: queue }]
  family: [équeuter, caudal, tête-à-queue]
- headword: racine
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Partie de la plante cachée dans la terre, qui boit l'eau.
    2: Partie d'une plante qui la fixe dans le sol et y puise de quoi la nourrir.
    3: Organe généralement souterrain par lequel un végétal s'ancre et absorbe l'eau et les sels minéraux.
    4: Partie enfouie d'une plante, image de ce qui attache et nourrit sans être vu.
    5: Organe d'ancrage du végétal ; au figuré, origine profonde. Elle suggère un lien qui dure, là où « source » n'indique qu'un point de départ.
    6: En botanique, axe dépourvu de feuilles, protégé à sa pointe par une coiffe ; poils absorbants et champignons symbiotiques multiplient sa surface d'échange avec le sol.
    7: L'organe souterrain des plantes a fourni à l'algèbre, à la grammaire et à la généalogie leur image de l'origine, à laquelle Deleuze et Guattari opposent le rhizome.
  childExample: J'ai trébuché sur une grosse racine qui sortait de terre au pied de l'arbre.
  example: Le pissenlit repousse si l'on n'arrache pas toute sa racine.
  otherSenses:
    - { minLevel: 2, text: "Partie par laquelle une dent ou un cheveu est implanté." }
    - { minLevel: 3, text: "Élément commun à tous les mots d'une même famille." }
    - { minLevel: 3, text: "« Racine carrée » : nombre positif qui, multiplié par lui-même, donne le nombre de départ." }
    - { minLevel: 3, text: "Origine d'une chose ; au pluriel, attaches d'une personne." }
  plainEtymology: Vient du latin « radix », qui a aussi donné « radis ».
  etymology: Du bas latin radicina, dérivé de radix, « racine ».
  etymons: [{ dictId: latin, headword: radicina, meaning: racine }, { dictId: latin, headword: radix, meaning: racine }]
  family: [enraciner, déraciner, radical, radis]
- headword: raisin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍇
  levels:
    1: Fruit fait de petits grains verts ou violets, réunis en grappe.
    2: Fruit de la vigne, que l'on mange ou dont on fait du jus et du vin.
    3: Fruit de la vigne, formé de baies juteuses groupées en grappes.
    4: Fruit en grappes de la vigne, symbole de l'automne et de l'abondance.
    5: Fruit de la vigne, pris collectivement, l'unité étant le grain. Le mot nomme la récolte, tandis que « cépage » désigne la variété du plant.
    6: En œnologie, baie de Vitis vinifera, qui accumule ses sucres à partir de la véraison ; les pigments étant dans la peau, un grain noir peut donner du vin blanc.
    7: Le latin racemus, « grappe », a évincé uva pour nommer le fruit de la vigne ; celui que peignit Zeuxis, trompant les oiseaux, reste l'emblème de l'illusion picturale.
  childExample: Je picore les grains d'une grappe de raisin.
  example: Les vendangeurs portent le raisin au pressoir.
  plainEtymology: Vient d'un mot latin qui veut dire « grappe ».
  etymology: D'une forme populaire du latin racemus, « grappe ».
  etymons: [{ dictId: latin, headword: racemus, meaning: grappe }]
  family: [raisiné]
- headword: ramper
  partOfSpeech: verb
  minLevel: 2
  emoji: 🐍
  levels:
    1: Avancer sur le ventre, comme un serpent.
    2: Se déplacer en gardant le ventre contre le sol.
    3: Progresser par ondulations du corps ou en se traînant à plat ventre.
    4: Avancer au ras du sol, lentement, avec une idée de peine ou de dissimulation.
    5: Se traîner sur le ventre ; au figuré, s'abaisser devant un puissant. Il dit une servilité plus complète que « flatter ».
    6: En biomécanique, se mouvoir le corps au contact du substrat, par ondulation latérale chez le serpent, par ondes de contraction chez le lombric et l'escargot.
    7: Le verbe signifiait « grimper », d'où la rampe et le lion dressé du blason ; ne retenant que l'adhérence au support, il en est venu à dire la progression à plat ventre.
  childExample: Je me mets à plat ventre pour ramper sous la table.
  example: Les soldats durent ramper dans la boue sous les barbelés.
  otherSenses:
    - { minLevel: 3, text: "Pousser en s'étalant sur le sol, en parlant d'une plante." }
    - { minLevel: 4, text: "S'abaisser par intérêt devant quelqu'un de puissant." }
  plainEtymology: Vient d'un verbe des Francs qui voulait dire « grimper avec ses griffes ».
  etymology: D'un verbe francique signifiant « grimper », dérivé d'un nom du crochet ou de la griffe.
  family: [rampant, rampe]
- headword: râteau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Outil qui ressemble à un grand peigne, pour ramasser les feuilles.
    2: Outil de jardin fait d'un long manche et d'une rangée de dents.
    3: Outil à traverse dentée, servant à rassembler l'herbe ou les feuilles et à égaliser la terre.
    4: Outil denté que l'on tire à soi, associé aux foins et aux allées bien tenues.
    5: Outil à dents et, par analogie, raclette du croupier. Il rassemble en raclant, alors que la fourche pique et soulève.
    6: En horticulture, outil de finition à dents courtes, qui émiette et nivelle la surface du sol pour préparer le lit de semence.
    7: Le nom de cet outil denté remonte à un verbe latin signifiant « racler » ; son circonflexe, trace d'un s, manque à « ratisser », qui vient d'un autre verbe ancien.
  childExample: Je fais un tas de feuilles mortes avec le râteau.
  example: Les dents du râteau avaient laissé des sillons réguliers dans le gravier.
  plainEtymology: Vient d'un mot latin qui désignait un petit outil pour racler la terre.
  etymology: Du latin rastellus, diminutif de rastrum, « outil à dents », de radere, « racler ».
  etymons: [{ dictId: latin, headword: rastellus, meaning: petit râteau }, { dictId: latin, headword: rastrum, meaning: outil à dents }, { dictId: latin, headword: radere, meaning: racler }]
  family: [râteler, râtelier]
  forms: [râteaux]
- headword: recette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Texte qui explique comment faire un gâteau ou un plat.
    2: Liste des ingrédients et des étapes à suivre pour préparer un plat.
    3: Description détaillée des quantités et des opérations nécessaires à une préparation culinaire.
    4: Marche à suivre pour réussir un mets, souvent transmise comme un héritage ou un secret.
    5: Procédé de cuisine ; au figuré, moyen tout fait de réussir. Elle s'applique sans qu'on en comprenne les raisons, à la différence d'une méthode.
    6: En linguistique textuelle, genre procédural qui associe une liste d'ingrédients et une suite d'injonctions ; les recueils médiévaux, destinés à des professionnels, omettaient le plus souvent les quantités.
    7: Proprement « chose reçue », le mot a désigné l'argent encaissé et la formule d'un remède, d'où procède l'instruction de cuisine.
  childExample: Nous suivons la recette pour faire un gâteau au yaourt.
  example: Elle tient de sa grand-mère la recette de la blanquette.
  otherSenses:
    - { minLevel: 3, text: "Total de l'argent reçu par un commerce, un spectacle ou l'État." }
    - { minLevel: 3, text: "Moyen de réussir quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose reçue ».
  etymology: De recepta, participe du latin recipere, « recevoir ».
  etymons: [{ dictId: latin, headword: recipere, meaning: recevoir }]
  synonyms: [formule, procédé]
  family: [recevoir, receveur]
- headword: récréation
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Moment où les élèves sortent de la classe pour jouer dans la cour.
    2: Temps de repos et de jeu entre deux moments de classe.
    3: Pause accordée aux élèves au cours de la journée scolaire pour qu'ils se détendent.
    4: Intervalle de liberté surveillée dans le temps scolaire, synonyme de défoulement.
    5: Pause scolaire et, plus largement, délassement après l'effort. Elle ajoute à « pause » l'idée d'amusement ; en siffler la fin, c'est rappeler à l'ordre.
    6: En sociologie de l'enfance, temps scolaire sans enseignement, où s'élabore une culture entre pairs et où le partage de la cour révèle les rapports d'âge et de genre.
    7: Rétablissement des forces en latin, le mot a nommé tout délassement, puis la pause réglée des couvents et des collèges ; un accent le sépare de « recréation ».
  childExample: La cloche sonne, c'est la récréation, tous dans la cour !
  example: Deux enseignants surveillent la cour pendant la récréation de dix heures.
  plainEtymology: Vient d'un verbe latin qui veut dire « redonner des forces ».
  etymology: Du latin recreatio, « rétablissement », de recreare, « ranimer ».
  etymons: [{ dictId: latin, headword: recreatio, meaning: rétablissement }, { dictId: latin, headword: recreare, meaning: ranimer }]
  synonyms: [pause, détente]
  family: [récréatif, récréer]
- headword: rectangle
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Forme à quatre coins droits, comme une porte ou une page de cahier.
    2: Figure à quatre côtés dont tous les angles sont droits.
    3: Quadrilatère à quatre angles droits, dont les côtés opposés sont parallèles et égaux.
    4: Figure à angles droits, rare dans la nature, omniprésente dans ce que l'homme bâtit et encadre.
    5: Quadrilatère à angles droits. L'usage le veut plus long que large et l'oppose au carré, qui n'en est pour le géomètre qu'un cas particulier.
    6: En géométrie, parallélogramme à diagonales égales, donc à quatre angles droits ; l'existence d'une telle figure équivaut au postulat des parallèles.
    7: D'abord adjectif, « à angle droit », emploi conservé pour le triangle, le mot s'est substantivé pour le quadrilatère, qui représentait chez Euclide le produit de deux longueurs.
  childExample: Une porte a la forme d'un rectangle.
  example: L'aire d'un rectangle est le produit de sa longueur par sa largeur.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Se dit d'un triangle qui a un angle droit." }
  plainEtymology: Vient de deux mots latins qui veulent dire « angle droit ».
  etymology: D'un composé tardif du latin rectus, « droit », et angulus, « angle ».
  etymons: [{ dictId: latin, headword: rectus, meaning: droit }, { dictId: latin, headword: angulus, meaning: angle }]
  family: [rectangulaire, angle]
- headword: reine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👑
  levels:
    1: Dame qui porte une couronne et dirige un royaume, ou femme du roi.
    2: Femme qui est à la tête d'un royaume, ou épouse d'un roi.
    3: Souveraine d'un royaume, par droit de naissance, ou épouse du monarque.
    4: Femme couronnée, figure de la majesté, qu'elle exerce ou non le pouvoir.
    5: Souveraine ou épouse de roi ; au figuré, celle qui l'emporte sur toutes. La régente, elle, ne gouverne qu'au nom d'un autre.
    6: En histoire des institutions, titulaire ou consort de la couronne ; en France, la loi dite salique l'excluait du trône sans lui fermer la régence.
    7: Le titre de la souveraine s'est étendu à la pièce d'échecs qui remplaça le vizir oriental, puis à la mère des abeilles, prise pour un roi jusqu'au XVIIe siècle.
  childExample: Le roi et la reine sont assis sur leurs trônes.
  example: Victoria fut reine du Royaume-Uni pendant plus de soixante ans.
  otherSenses:
    - { minLevel: 2, text: "Femelle qui pond les œufs chez les abeilles, les guêpes et les fourmis." }
    - { minLevel: 2, text: "Pièce la plus puissante du jeu d'échecs, aussi appelée dame." }
  plainEtymology: Vient du latin « regina », de la famille du mot « roi ».
  etymology: Du latin regina, féminin de rex, « roi ».
  etymons: [{ dictId: latin, headword: regina, meaning: reine }, { dictId: latin, headword: rex, meaning: roi }]
  synonyms: [souveraine]
  family: [roi, régner, règne]
- headword: renard
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦊
  levels:
    1: Animal sauvage roux, au museau pointu et à la grosse queue touffue.
    2: Animal sauvage au pelage roux, cousin du chien, qui chasse les mulots et parfois les poules.
    3: Mammifère carnivore de la famille des canidés, aux oreilles triangulaires et à la queue fournie.
    4: Petit carnivore roux, voleur de poules, qui incarne la ruse dans les fables.
    5: Canidé roux et, au figuré, homme retors. Il obtient par l'adresse et la parole ce que le loup cherche par la force.
    6: En écologie, canidé généraliste du genre Vulpes, grand consommateur de campagnols, installé jusque dans les villes ; sa vaccination orale a éliminé la rage terrestre de France.
    7: Le nom propre du héros d'un cycle médiéval a évincé « goupil » pour désigner l'animal lui-même, exemple canonique d'antonomase due à un succès littéraire.
  childExample: Un renard roux rôde autour du poulailler.
  example: À force de flatteries, le renard obtient le fromage du corbeau.
  otherSenses:
    - { minLevel: 3, text: "Personne très rusée." }
  plainEtymology: C'était le prénom d'un goupil, héros d'histoires du Moyen Âge.
  etymology: De Renart, nom d'origine francique du héros du Roman de Renart ; le mot a remplacé goupil.
  synonyms: [goupil]
  family: [renardeau, renardière]
  forms: [renarde]
- headword: requin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦈
  levels:
    1: Grand poisson aux dents pointues, avec un aileron sur le dos.
    2: Poisson de mer, souvent grand et puissant, qui a plusieurs rangées de dents.
    3: Poisson au squelette de cartilage et au corps fuselé, le plus souvent prédateur.
    4: Grand poisson prédateur, dont la réputation de mangeur d'hommes dépasse de loin le danger réel.
    5: Poisson carnassier et, au figuré, homme d'affaires impitoyable. « Squale », plus savant, ne se prête guère à cet emploi.
    6: En ichtyologie, poisson cartilagineux à fentes branchiales latérales, sensible aux champs électriques de ses proies ; sa maturité tardive le rend vulnérable à la surpêche.
    7: Le nom de ce prédateur marin, apparu au XVIe siècle, reste inexpliqué ; l'étymologie populaire y entendait « requiem », seule prière utile à qui le rencontrait.
  childExample: L'aileron d'un requin aux dents pointues dépasse de l'eau.
  example: Le grand requin blanc renouvelle ses dents toute sa vie.
  otherSenses:
    - { minLevel: 4, text: "Personne avide et sans pitié en affaires." }
  plainEtymology: C'est un mot de marins dont personne ne connaît vraiment l'origine.
  etymology: Origine discutée ; peut-être d'une forme normande apparentée à rechigner, « montrer les dents ».
  synonyms: [squale]
- headword: rivière
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏞️
  levels:
    1: Eau qui coule à travers la campagne et passe sous les ponts.
    2: Cours d'eau qui se jette dans un autre cours d'eau.
    3: Cours d'eau naturel de moyenne importance, affluent d'un fleuve ou d'un lac.
    4: Cours d'eau de taille moyenne, qui évoque un paysage familier et le temps qui s'écoule.
    5: Cours d'eau et, par image, collier de diamants. Plus forte que le ruisseau, elle n'atteint pas la mer, contrairement au fleuve.
    6: En hydrologie, écoulement concentré dans un lit et drainant un bassin versant ; son régime, pluvial, nival ou glaciaire, fixe le calendrier des crues et des étiages.
    7: Le mot a désigné les rives, comme l'italien riviera, autant que le cours d'eau ; on l'appliquait à la Seine avant que les géographes ne l'opposent à « fleuve ».
  childExample: Nous pêchons des truites dans la rivière qui passe sous le pont.
  example: La Marne est une rivière qui se jette dans la Seine.
  otherSenses:
    - { minLevel: 4, text: "« Rivière de diamants » : collier formé d'une suite de ces pierres." }
  plainEtymology: Vient d'un mot latin de la famille de « rive ».
  etymology: Du féminin du latin riparius, « de la rive », dérivé de ripa, « rive ».
  etymons: [{ dictId: latin, headword: riparius, meaning: de la rive }, { dictId: latin, headword: ripa, meaning: rive }]
  family: [rive, rivage, riverain]
- headword: robot
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🤖
  levels:
    1: Machine qui bouge et travaille toute seule, et ressemble parfois à une personne.
    2: Machine programmée pour accomplir des tâches à la place des humains.
    3: Appareil automatique muni de capteurs, capable d'exécuter des actions selon un programme.
    4: Machine qui agit seule, objet d'espoir parce qu'elle soulage l'homme, de crainte parce qu'elle le remplace.
    5: Machine programmable ; au figuré, personne qui agit mécaniquement. Il réagit à son environnement, alors que l'automate répète une suite fixe de gestes.
    6: En ingénierie, mécanisme programmable doté d'une certaine autonomie, qui boucle perception, décision et action ; six axes permettent à un bras de placer et d'orienter librement un outil.
    7: Lancé en 1920 par la pièce R.U.R. de Karel Čapek, sur une idée de son frère, le mot nommait des ouvriers artificiels de chair avant de désigner des machines.
  childExample: Mon robot en métal marche tout seul et parle avec une drôle de voix.
  example: Sur la chaîne de montage, un robot programmé soude les carrosseries.
  otherSenses:
    - { minLevel: 2, text: "Appareil de cuisine qui hache, mélange et pétrit." }
    - { minLevel: 4, text: "Logiciel qui exécute automatiquement des tâches sur Internet." }
  plainEtymology: Vient d'un mot tchèque qui veut dire « travail forcé ».
  etymology: Mot tchèque créé en 1920 à partir de robota, « corvée ».
  synonyms: [automate, androïde]
  family: [robotique, robotiser, portrait-robot]
- headword: rond
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🔵
  levels:
    1: Qui a la forme d'un ballon ou d'une roue.
    2: Qui a la forme d'un cercle ou d'une boule.
    3: De forme circulaire, sphérique ou cylindrique, sans aucun angle.
    4: Dont le contour est courbe et plein, avec une impression de douceur et d'achèvement.
    5: En cercle ou en boule ; au figuré, complet, sans aspérité. Il tolère l'à-peu-près et confond ce que distinguent « circulaire » et « sphérique ».
    6: En métrologie, se dit d'une section dont le profil tient entre deux cercles concentriques très proches ; un diamètre constant ne suffit pas à le garantir.
    7: Usé jusqu'au monosyllabe, l'adjectif de la forme circulaire ne laisse plus voir la roue latine dont il dérive, et que montrent encore « rotonde » et « rotondité ».
  childExample: Le ballon de foot est rond, celui de rugby est ovale.
  example: Un hublot parfaitement rond éclairait la cabine.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Cercle que l'on dessine ou que l'on forme." }
    - { minLevel: 2, text: "Un peu gros, bien en chair." }
    - { minLevel: 2, text: "Se dit d'un nombre entier, surtout s'il se termine par zéro." }
  plainEtymology: Vient d'un mot latin qui veut dire « en forme de roue ».
  etymology: D'une forme populaire du latin rotundus, dérivé de rota, « roue ».
  etymons: [{ dictId: latin, headword: rotundus, meaning: rond }, { dictId: latin, headword: rota, meaning: roue }]
  synonyms: [circulaire, sphérique, arrondi]
  childSynonyms: [arrondi]
  family: [rondelle, rondeur, arrondir, rondin]
  forms: [ronde]
- headword: ronfler
  partOfSpeech: verb
  minLevel: 2
  emoji: 😴
  levels:
    1: Faire un gros bruit avec le nez et la gorge en dormant.
    2: Respirer très bruyamment pendant son sommeil.
    3: Produire en dormant, à chaque respiration, un bruit rauque venu de l'arrière-gorge.
    4: Respirer à grand bruit en dormant, signe comique d'un sommeil profond et sans gêne.
    5: Faire du bruit en dormant et, pour un poêle ou un moteur, gronder régulièrement. Il dit un son plus fort que « ronronner ».
    6: En médecine du sommeil, faire vibrer à l'inspiration le voile du palais et les parois relâchées du pharynx ; entrecoupé de pauses, ce bruit fait suspecter des apnées.
    7: Bâti sur un radical imitatif, le verbe du sommeil bruyant s'est dit des canons et des vers déclamés, d'où « ronflant » pour un style sonore et creux.
  childExample: Dès qu'il s'endort, papi se met à ronfler très fort.
  example: Son voisin de couchette n'a cessé de ronfler, et elle n'a pas fermé l'œil.
  otherSenses:
    - { minLevel: 3, text: "Faire un bruit sourd et continu, en parlant d'un moteur ou d'un feu." }
  plainEtymology: Ce verbe imite le bruit « ron » que fait un dormeur.
  etymology: Formé sur le radical onomatopéique ron-, sans doute avec l'influence de souffler.
  family: [ronflement, ronfleur, ronflant]
- headword: ruche
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Petite maison où les abeilles vivent et font leur miel.
    2: Abri, souvent en bois, construit pour une colonie d'abeilles.
    3: Abri aménagé où l'on loge des abeilles afin de récolter leur miel ; la colonie qui l'habite.
    4: Demeure des abeilles, image d'une communauté ordonnée et bourdonnante d'activité.
    5: Logis d'une colonie d'abeilles ; au figuré, lieu où tous s'affairent. L'essaim est le groupe qui la quitte, le rucher l'endroit qui en réunit plusieurs.
    6: En apiculture, caisse à cadres mobiles composée d'un corps, réservé au couvain, et de hausses, où l'on prélève le miel sans détruire la colonie.
    7: L'abri des abeilles garde le nom gaulois de l'écorce dont on le faisait. Mandeville y loge une société dont les vices privés font la prospérité publique.
  childExample: Les abeilles rentrent à la ruche pour faire du miel.
  example: L'apiculteur enfume la ruche avant d'en retirer les cadres.
  otherSenses:
    - { minLevel: 3, text: "Lieu où beaucoup de gens s'activent." }
  plainEtymology: Vient d'un mot gaulois qui veut dire « écorce », car on la fabriquait en écorce.
  etymology: Du bas latin rusca, « écorce », d'origine gauloise.
  etymons: [{ dictId: latin, headword: rusca, meaning: écorce }]
  family: [rucher]
- headword: rusé
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🦊
  levels:
    1: Qui invente des tours pour avoir ce qu'il veut, comme le renard des histoires.
    2: Qui est habile à tromper les autres pour arriver à son but.
    3: Qui emploie des moyens adroits et détournés pour parvenir à ses fins.
    4: Habile à tromper ; le mot mêle la méfiance à une certaine admiration.
    5: Qui sait user de détours. Il suppose plus de calcul que « malin », sans la noirceur de « fourbe ».
    6: En anthropologie des récits, qualifie le décepteur, ou trickster, personnage faible qui triomphe des forts par la tromperie, tels le lièvre africain ou le coyote amérindien.
    7: L'habileté à tromper tire son nom des détours du gibier devant les chiens ; elle répond à la mètis d'Ulysse, intelligence oblique étudiée par Detienne et Vernant.
  childExample: Le renard est si rusé qu'il réussit à tromper le corbeau.
  example: Le rusé Ulysse imagina le stratagème du cheval de bois.
  plainEtymology: Vient de « ruse », qui désignait les détours d'un animal pour échapper aux chasseurs.
  etymology: De ruse, tiré de l'ancien verbe reüser, « reculer, faire des détours », probablement du latin recusare, « repousser ».
  etymons: [{ dictId: latin, headword: recusare, meaning: repousser }]
  synonyms: [malin, astucieux, futé, roublard]
  childSynonyms: [malin, futé]
  family: [ruse, ruser]
  forms: [rusée]
- headword: sable
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏖️
  levels:
    1: Tout petits grains qui couvrent la plage et dont tu fais des châteaux.
    2: Matière faite de minuscules grains de roche ou de coquillages.
    3: Sédiment meuble formé de petits grains issus de la désagrégation des roches.
    4: Matière en grains fins qui file entre les doigts, image de l'innombrable et du temps qui fuit.
    5: Roche meuble en grains ; au figuré, base instable. Plus fin que le gravier, il ne colle pas comme l'argile.
    6: En sédimentologie, classe de grains compris entre un seizième de millimètre et deux millimètres, quelle que soit leur nature ; cimenté, il devient du grès.
    7: Ce nom de la roche en grains a supplanté « arène », resté à l'amphithéâtre. Son homonyme héraldique, qui désigne le noir, vient du nom slave de la zibeline.
  childExample: À la plage, je construis un château de sable.
  example: Le vent du désert pousse le sable et déplace les dunes.
  plainEtymology: Vient du latin « sabulum », qui avait le même sens.
  etymology: Du latin sabulum, « sable, gravier ».
  etymons: [{ dictId: latin, headword: sabulum, meaning: sable }]
  family: [sablier, sablé, sablonneux, ensabler]
- headword: sage
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😇
  levels:
    1: Qui reste calme, écoute bien et ne fait pas de bêtises.
    2: Qui se conduit de façon calme et raisonnable.
    3: Qui règle sa conduite avec bon sens et modération ; pour un enfant, tranquille et obéissant.
    4: Raisonnable et mesuré ; l'éloge peut se nuancer d'un reproche de timidité.
    5: Qui se conduit selon la raison ou, chez l'enfant, selon la règle. Il implique un art de vivre, là où « savant » ne dit que des connaissances.
    6: En philosophie antique, qualifie celui dont la vie s'accorde entièrement à la raison ; les stoïciens le disent seul libre, tout en doutant d'en avoir rencontré un.
    7: Parti d'un verbe latin signifiant « avoir du goût », l'adjectif a dit le savoir, comme dans « sage-femme », puis la conduite raisonnable, enfin la docilité enfantine.
  childExample: Léo a été très sage, il n'a fait aucune bêtise.
  example: Avec ce verglas, il serait plus sage de reporter le départ.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 3, text: "Personne respectée pour son expérience et la justesse de son jugement." }
    - { minLevel: 4, text: "Sans audace ni excès, en parlant d'une tenue ou d'un style." }
  plainEtymology: Vient d'un verbe latin qui veut dire « avoir du goût » et « avoir du bon sens ».
  etymology: D'un adjectif du latin populaire rattaché à sapere, « avoir du goût, du jugement ».
  etymons: [{ dictId: latin, headword: sapere, meaning: avoir du goût }]
  synonyms: [raisonnable, sensé, obéissant]
  childSynonyms: [obéissant, calme]
  family: [sagesse, sagement, assagir]
- headword: salade
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🥬
  levels:
    1: Plante aux grandes feuilles vertes que l'on mange crues, avec de la vinaigrette.
    2: Plante du potager, comme la laitue, dont on mange les feuilles crues.
    3: Plante potagère à feuilles tendres, consommée crue et assaisonnée ; le plat ainsi préparé.
    4: Verdure servie crue, qui évoque la fraîcheur et les repas légers.
    5: Plante à feuilles mangée crue et, plus largement, mélange froid assaisonné. Le terme est générique, la laitue n'en étant qu'une espèce.
    6: En maraîchage, légume-feuille à cycle court destiné à être mangé cru ; la catégorie réunit des familles botaniques distinctes, des laitues et chicorées à la mâche et à la roquette.
    7: Proprement mets « salé », le mot est passé de la préparation à la plante qu'on y met ; l'idée de mélange explique les sens de confusion et de mensonge.
  childExample: La tortue grignote une feuille de salade.
  example: Lavez et essorez la salade avant de préparer la vinaigrette.
  otherSenses:
    - { minLevel: 1, text: "Plat froid fait de légumes, de riz ou de fruits mélangés." }
    - { minLevel: 3, register: familiar, text: "Au pluriel, mensonges, histoires inventées." }
  plainEtymology: Vient d'un mot du Midi qui veut dire « salée ».
  etymology: De l'occitan ou de l'italien du Nord salada, « mets salé », qui remonte au latin sal, « sel ».
  etymons: [{ dictId: latin, headword: sal, meaning: sel }]
  family: [saladier, saler, sel]
- headword: sanglier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐗
  levels:
    1: Cochon sauvage aux poils sombres, qui vit dans la forêt.
    2: Porc sauvage armé de défenses, dont la femelle est la laie et le petit le marcassin.
    3: Mammifère omnivore au corps massif couvert de soies, qui fouille le sol de son groin.
    4: Porc sauvage des forêts, symbole d'une force brutale qui fonce droit devant elle.
    5: Suidé sauvage, de la même espèce que le porc domestique. Les chasseurs le nomment selon son âge, du marcassin à la bête rousse et au solitaire.
    6: En gestion de la faune, ongulé omnivore, Sus scrofa, dont la fécondité, favorisée par les hivers doux et le maïs, entraîne d'importants dégâts agricoles.
    7: Du « porc solitaire » latin il ne reste que l'adjectif, doublet de « singulier ». La bête sauvage ornait les enseignes gauloises et éprouvait les héros, à Calydon comme sur l'Érymanthe.
  childExample: Dans la forêt, un sanglier fouille la terre avec son groin.
  example: Un vieux sanglier aux défenses jaunies quitta sa bauge à la tombée du jour.
  plainEtymology: Vient d'un mot latin qui veut dire « solitaire », car le vieux mâle vit seul.
  etymology: Du latin singularis, « solitaire », dans l'expression singularis porcus, « porc qui vit seul ».
  etymons: [{ dictId: latin, headword: singularis, meaning: solitaire }]
  family: [singulier]
- headword: sapin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌲
  levels:
    1: Arbre pointu, toujours vert, que l'on décore à Noël.
    2: Arbre des montagnes qui garde ses aiguilles vertes toute l'année.
    3: Conifère à tronc droit, à aiguilles plates et persistantes et à cônes dressés.
    4: Conifère toujours vert, qui évoque les montagnes sombres et les fêtes de fin d'année.
    5: Conifère et, par métonymie, son bois blanc. L'usage lui annexe l'épicéa, dont les cônes pendent et dont les aiguilles piquent.
    6: En sylviculture, résineux du genre Abies, essence d'ombre associée au hêtre à l'étage montagnard ; exigeant en humidité, il souffre des sécheresses répétées.
    7: Ce conifère au nom sans doute à demi gaulois est arbre de Noël en Alsace dès le XVIe siècle ; son bois bon marché a aussi désigné, en argot, le cercueil.
  childExample: Nous accrochons des boules au sapin de Noël.
  example: Contrairement à l'épicéa, le sapin porte des cônes dressés.
  plainEtymology: Vient sans doute d'un mot gaulois mélangé avec le nom latin du pin.
  etymology: Du latin sappinus, sans doute croisement d'un mot gaulois et de pinus, « pin ».
  etymons: [{ dictId: latin, headword: sappinus, meaning: sapin }, { dictId: latin, headword: pinus, meaning: pin }]
  family: [sapinière, sapinette]
