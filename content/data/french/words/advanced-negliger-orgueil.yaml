- headword: négliger
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Ne pas s'occuper assez de quelque chose, comme d'une plante qu'on n'arrose plus.
    2: Ne pas donner à une chose ou à une personne le soin qu'elle mérite.
    3: Manquer d'attention ou de soin envers ce dont on devrait s'occuper.
    4: Laisser de côté, par paresse ou par indifférence, ce qui réclamait des égards, souvent sans l'avoir décidé.
    5: Ne pas prendre soin, ou ne pas tenir compte. « Abandonner » rompt le lien ; ce verbe le laisse subsister sans plus l'entretenir.
    6: Ne pas prêter attention à quelque chose ; en physique, écarter délibérément d'un calcul un terme très petit devant les autres, comme les frottements de l'air.
    7: Le latin disait « ne pas recueillir » ; ce défaut de soin est l'envers de l'attention scrupuleuse, relegere, dont Cicéron faisait dériver le nom de la religion.
  childExample: À force de négliger son jardin, il l'a laissé se couvrir de mauvaises herbes.
  example: Absorbé par son travail, il en vint à négliger sa santé et ses amis.
  otherSenses:
    - { minLevel: 3, text: "Ne pas tenir compte d'une chose que l'on juge sans importance." }
    - { minLevel: 3, text: "« Se négliger », c'est ne plus prendre soin de son apparence." }
  plainEtymology: Vient d'un mot latin qui veut dire « ne pas s'occuper de ».
  etymology: Du latin neglegere, « ne pas se soucier de », formé d'une négation et de legere, « recueillir ».
  etymons: [{ dictId: latin, headword: neglegere, meaning: ne pas se soucier }, { dictId: latin, headword: legere, meaning: recueillir }]
  synonyms: [délaisser, oublier]
  family: [négligence, négligent, négligeable]
- headword: néologisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Un mot tout neuf, que quelqu'un vient d'inventer.
    2: Mot nouveau, souvent créé pour nommer une chose nouvelle.
    3: Mot récemment créé ou emprunté, ou sens nouveau donné à un mot existant.
    4: Terme encore ressenti comme une nouveauté, né d'un besoin technique ou d'une fantaisie d'écrivain, que l'usage adoptera ou non.
    5: Innovation lexicale de forme ou de sens. Le « barbarisme » déforme un mot par erreur ; lui exploite les ressources de la langue pour l'enrichir.
    6: En lexicologie, unité récente obtenue par dérivation, composition, emprunt ou glissement de sens ; on la repère par son absence d'un corpus de dictionnaires pris pour référence.
    7: Au XVIIIe siècle, il blâmait l'abus des mots nouveaux, par opposition à la « néologie », art de les bien former ; il désigne aujourd'hui sans jugement le mot nouveau lui-même.
  childExample: En inventant le mot « chocolatophile », Zoé a créé un néologisme.
  example: Le verbe « divulgâcher » est un néologisme venu du Québec.
  plainEtymology: Vient de deux mots grecs qui veulent dire « nouveau » et « parole ».
  etymology: Formé au XVIIIe siècle sur le grec νέος, « nouveau », et λόγος, « parole ».
  etymons: [{ dictId: greek, headword: νέος, meaning: nouveau }, { dictId: greek, headword: λόγος, meaning: parole }]
  family: [néologie, néologique]
- headword: népotisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Quand un chef donne les meilleures places à ses cousins, même s'ils ne les méritent pas.
    2: Le fait de profiter de son pouvoir pour avantager sa famille.
    3: Abus qu'une personne en place fait de son influence en faveur de ses proches.
    4: Pratique qui distribue postes et honneurs selon la parenté, au mépris du mérite et de l'égalité.
    5: Favoritisme exercé au profit des parents et, par extension, des amis. Le « clientélisme » achète des soutiens ; ici l'on récompense un lien déjà donné.
    6: En science politique, attribution de charges publiques à des parents, typique des pouvoirs patrimoniaux et contraire au recrutement impersonnel de la bureaucratie décrite par Weber.
    7: Le mot visait la faveur accordée par les papes à leurs neveux, véritable institution à laquelle Innocent XII mit fin en 1692 ; il s'est étendu à tout favoritisme familial.
  childExample: Le maire n'embauche que ses neveux et ses cousins, c'est du népotisme !
  example: Ayant nommé son fils et son gendre à la direction, le ministre fut accusé de népotisme.
  plainEtymology: Vient d'un mot italien qui veut dire « neveu ».
  etymology: De l'italien nepotismo, de nepote, « neveu », issu du latin nepos, « petit-fils, neveu ».
  etymons: [{ dictId: latin, headword: nepos, meaning: petit-fils ou neveu }]
  synonyms: [favoritisme]
  family: [népotique, neveu]
- headword: neurone
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🧠
  levels:
    1: Une toute petite partie de ton cerveau, qui envoie des messages pour penser et bouger.
    2: Cellule du cerveau ou des nerfs qui transmet des messages.
    3: Cellule du système nerveux spécialisée dans la réception et la transmission des informations.
    4: Cellule excitable qui conduit un signal électrique et le communique à d'autres par des synapses ; familièrement, symbole de l'intelligence.
    5: Unité du tissu nerveux, formée d'un corps, de dendrites et d'un axone. Un « nerf » est un faisceau réunissant les prolongements de beaucoup de ces cellules.
    6: En neurophysiologie, cellule qui intègre des signaux excitateurs et inhibiteurs et émet un potentiel d'action au-delà d'un seuil ; l'informatique en a tiré un modèle de calcul.
    7: Waldeyer nomma ainsi la cellule nerveuse en 1891, consacrant la thèse de Cajal, celle d'unités distinctes, contre le réseau continu que défendait Golgi.
  childExample: Dans ton cerveau, chaque neurone envoie des messages à ses voisins.
  example: L'influx nerveux passe d'un neurone au suivant par une synapse.
  plainEtymology: Vient d'un mot grec qui veut dire « nerf ».
  etymology: De l'allemand Neuron, tiré du grec νεῦρον, « tendon, nerf ».
  etymons: [{ dictId: greek, headword: νεῦρον, meaning: nerf }]
  synonyms: [cellule nerveuse]
  family: [neuronal, neurologie, neurologue]
- headword: nier
  partOfSpeech: verb
  minLevel: 3
  emoji: 🙅
  levels:
    1: Dire « non, ce n'est pas vrai » ou « ce n'est pas moi ».
    2: Affirmer qu'une chose est fausse ou qu'elle n'existe pas.
    3: Rejeter comme faux un fait, une accusation ou une affirmation.
    4: Refuser de reconnaître la réalité de quelque chose, de bonne foi ou contre toute évidence.
    5: Déclarer faux ou inexistant. « Réfuter » exige des preuves, « renier » suppose un ancien attachement ; ce verbe n'implique ni les unes ni l'autre.
    6: En logique, former la proposition qui est vraie exactement quand une autre est fausse ; appliquée à « tous le sont », l'opération donne « au moins un ne l'est pas ».
    7: Le verbe signifiait aussi « refuser » dans la langue classique ; restreint au rejet d'une assertion, il désigne un acte où Freud décèle parfois l'aveu détourné du refoulé.
  childExample: Tu as du chocolat plein la bouche, inutile de nier que tu en as mangé !
  example: Malgré les preuves, l'accusé persiste à nier les faits.
  plainEtymology: Vient d'un mot latin qui veut dire « dire non ».
  etymology: Du latin negare, « dire non, refuser ».
  etymons: [{ dictId: latin, headword: negare, meaning: dire non }]
  synonyms: [contester, démentir]
  family: [négation, renier, dénier, indéniable]
- headword: nihilisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: L'idée de celui qui répond toujours « à quoi bon ? », parce que pour lui rien ne compte.
    2: Façon de penser selon laquelle rien n'a de sens ni de valeur.
    3: Doctrine ou attitude qui refuse tout fondement aux croyances et aux valeurs morales.
    4: Conviction que l'existence est sans but et qu'aucun idéal ne tient, source de désespoir ou de volonté de détruire.
    5: Négation de toute valeur. Le « scepticisme » suspend son jugement, le « pessimisme » juge le monde mauvais ; lui retire jusqu'au critère qui permettrait de juger.
    6: Rejet radical des valeurs reçues ; en histoire russe, courant de la jeunesse des années 1860, hostile à toute autorité, qu'incarne Bazarov dans Pères et fils de Tourgueniev.
    7: Reproche adressé par Jacobi à l'idéalisme, le terme désigne chez Nietzsche le processus par lequel les valeurs suprêmes se déprécient, subi comme épuisement ou assumé comme destruction.
  childExample: Penser que rien n'a d'importance, ni le bien ni le mal, c'est du nihilisme.
  example: Convaincu que rien n'a de sens ni de valeur, le héros sombre dans le nihilisme.
  plainEtymology: Vient d'un mot latin qui veut dire « rien ».
  etymology: Formé sur le latin nihil, « rien », avec le suffixe -isme.
  etymons: [{ dictId: latin, headword: nihil, meaning: rien }]
  family: [nihiliste, annihiler]
- headword: noblesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Les ducs, les comtesses et les marquis, qui avaient autrefois plus de droits que les autres.
    2: Ensemble des familles qui avaient autrefois des titres et des privilèges.
    3: Catégorie sociale dont les membres tiennent un rang privilégié de leur naissance ou du souverain.
    4: Ordre héréditaire qui justifiait ses privilèges par le service des armes et cultivait un idéal d'honneur.
    5: Condition et corps des nobles ; au figuré, élévation de l'âme. Elle est un statut juridique, alors qu'« aristocratie » peut désigner toute élite dominante.
    6: Deuxième ordre de la société d'Ancien Régime, d'épée ou de robe ; on y entrait par naissance, par lettres ou par charge, et l'on en sortait par dérogeance.
    7: Le nobilis romain est l'homme connu par ses ancêtres magistrats ; de Juvénal à Beaumarchais, on n'a cessé de demander si cette supériorité de rang tient au sang ou au mérite.
  childExample: Les ducs et les marquises faisaient partie de la noblesse.
  example: En 1789, le clergé, la noblesse et le tiers état se réunirent à Versailles.
  otherSenses:
    - { minLevel: 3, text: "Grandeur morale, générosité des sentiments." }
    - { minLevel: 4, text: "Dignité imposante d'une allure ou d'un style." }
  plainEtymology: Vient de « noble », d'un mot latin qui veut dire « connu ».
  etymology: Dérivé de noble, du latin nobilis, « connu, de famille illustre ».
  etymons: [{ dictId: latin, headword: nobilis, meaning: connu }]
  synonyms: [aristocratie]
  family: [noble, noblement, anoblir, ennoblir]
- headword: nocturne
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🦉
  levels:
    1: Qui se passe la nuit, ou qui sort la nuit, comme le hibou.
    2: Qui a lieu ou qui est actif pendant la nuit.
    3: Qui appartient à la nuit ; se dit d'un événement, d'un spectacle ou d'un animal.
    4: Propre aux heures d'obscurité, avec ce qu'elles suggèrent de secret, de calme ou d'inquiétude.
    5: Relatif à la nuit, par opposition à « diurne » ; au figuré, se dit de la part obscure d'un être. « Noctambule » est réservé à qui se divertit la nuit.
    6: En écologie, qualifie une espèce active entre le crépuscule et l'aube, souvent dotée d'une rétine riche en bâtonnets, et que la pollution lumineuse perturbe.
    7: L'adjectif de la nuit a nommé une partie de l'office liturgique, puis une sérénade, avant que Field et Chopin n'en fassent une méditation pour piano.
  childExample: La chouette est un oiseau nocturne qui dort pendant le jour.
  example: Leur fête, prolongée jusqu'à trois heures du matin, leur valut une amende pour tapage nocturne.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 3, text: "Ouverture en soirée d'un musée ou d'un magasin." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Morceau de musique rêveur et mélancolique, souvent pour piano." }
  plainEtymology: Vient d'un mot latin qui veut dire « de la nuit ».
  etymology: Du latin nocturnus, « de nuit », de nox, « nuit ».
  etymons: [{ dictId: latin, headword: nocturnus, meaning: de nuit }, { dictId: latin, headword: nox, meaning: nuit }]
  family: [nuit, noctambule]
- headword: nomade
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🐪
  levels:
    1: Qui n'habite pas toujours au même endroit et voyage avec sa tente et ses bêtes.
    2: Qui se déplace de lieu en lieu, sans habitation fixe.
    3: Dont le mode de vie repose sur des déplacements réguliers, par opposition à sédentaire.
    4: Qui vit en changeant de campement au gré des ressources ; le mot fait volontiers rêver de liberté.
    5: Sans établissement fixe et, par extension, toujours en voyage. À la différence de l'« errant », celui qu'on nomme ainsi suit des itinéraires connus, en communauté.
    6: En anthropologie, se dit d'une société qui se déplace tout entière avec son habitat, alors que dans la transhumance seuls les bergers accompagnent les troupeaux.
    7: Le grec désignait le pasteur plutôt que le voyageur ; devenu l'adjectif de la vie mobile, le mot sert à Deleuze et Guattari pour penser ce qui échappe à l'État.
  childExample: Ce peuple nomade démonte ses tentes pour suivre ses troupeaux.
  example: La sécheresse a contraint ces éleveurs à quitter la vie nomade pour se sédentariser.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 2, text: "Personne qui vit en se déplaçant, sans habitation fixe." }
    - { minLevel: 4, text: "Se dit d'un appareil conçu pour servir en déplacement." }
  plainEtymology: Vient d'un mot grec qui désignait les bergers allant d'un pâturage à l'autre.
  etymology: Par le latin nomas, du grec νομάς, « qui change de pâturage », de νέμω, « faire paître ».
  etymons: [{ dictId: latin, headword: nomas, meaning: pasteur errant }, { dictId: greek, headword: νομάς, meaning: qui change de pâturage }]
  synonyms: [itinérant, ambulant]
  childSynonyms: [voyageur]
  family: [nomadisme, nomadiser]
- headword: nominalisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: L'idée que ton chat et le mien existent, mais que « le chat » en général n'est qu'un mot.
    2: Idée que seules existent les choses une par une, et que les catégories sont des mots.
    3: Doctrine selon laquelle les idées générales ne sont que des noms, sans réalité propre.
    4: Thèse qui n'accorde l'existence qu'aux individus et tient les genres et les espèces pour des commodités du langage.
    5: Refus d'admettre des réalités universelles derrière les termes généraux. Il s'oppose au « réalisme », qui les pose, et se distingue du « conceptualisme », qui les loge dans l'esprit.
    6: Dans la querelle des universaux, position de Guillaume d'Ockham, pour qui tout être est singulier, l'universel n'étant qu'un signe mis pour plusieurs choses.
    7: Né chez les logiciens médiévaux comme négation des universaux, il passe par Hobbes et Berkeley, puis s'étend au XXe siècle au rejet des objets abstraits, classes ou nombres.
  childExample: Pour le nominalisme, chaque pomme existe, mais « le fruit » n'est qu'un nom.
  example: Fidèle au nominalisme d'Ockham, il ne voit dans les universaux que des signes.
  plainEtymology: Vient d'un mot latin qui veut dire « nom ».
  etymology: Dérivé de nominal, du latin nominalis, de nomen, « nom ».
  etymons: [{ dictId: latin, headword: nominalis, meaning: relatif au nom }, { dictId: latin, headword: nomen, meaning: nom }]
  family: [nominaliste, nominal, nom]
- headword: nonchalance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La façon de bouger sans se presser ni s'en faire, comme un chat qui s'étire.
    2: Manière d'agir lentement, sans effort et sans souci.
    3: Manque d'ardeur ou de vivacité, dû à l'insouciance.
    4: Lenteur détachée dans les gestes et la conduite, qui passe tantôt pour de la mollesse, tantôt pour de l'élégance.
    5: Absence d'empressement. La « paresse » fuit l'effort et la « négligence » est une faute ; elle est plutôt une allure, qui peut avoir sa grâce.
    6: Air de ne se soucier de rien ; l'histoire des manières traduit souvent ainsi la sprezzatura de Castiglione, art du courtisan qui dissimule son effort.
    7: D'abord indifférence de celui à qui rien ne « chaut », elle est chez Montaigne une sagesse et un style, avant de désigner surtout l'abandon des gestes.
  childExample: Déjà en retard, Léo traîne pourtant les pieds avec nonchalance.
  example: Les mains dans les poches, il flânait avec une nonchalance étudiée.
  plainEtymology: Vient de « non » et du vieux verbe « chaloir », qui voulait dire « avoir de l'importance ».
  etymology: Dérivé de nonchalant, formé sur l'ancien verbe chaloir, « importer », du latin calere, « être chaud ».
  etymons: [{ dictId: latin, headword: calere, meaning: être chaud }]
  synonyms: [indolence, mollesse, insouciance]
  childSynonyms: [lenteur, mollesse]
  family: [nonchalant, nonchalamment]
- headword: nonchalant
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui avance tout doucement, les mains dans les poches, sans s'inquiéter de rien.
    2: Qui agit sans se presser et sans y mettre d'énergie.
    3: Qui manque d'entrain, par insouciance ou par indifférence.
    4: Qui se laisse vivre avec une lenteur détendue, dont on ne sait si elle est naturelle ou affectée.
    5: Sans empressement ; se dit d'une personne, d'un geste, voire d'un fleuve. L'« indolent » craint la fatigue, le « désinvolte » manque d'égards ; lui ne se soucie pas.
    6: D'une lenteur abandonnée ; dans la poésie de Baudelaire, l'épithète perd sa valeur de blâme et s'associe à la langueur, au bercement et à la volupté.
    7: Ancien participe, il se construisait avec un complément, et Montaigne voulait que la mort le trouvât « nonchalant d'elle » ; employé seul, il ne dit plus qu'une insouciance lente.
  childExample: Sans se presser, le gros chat traverse la cour d'un pas nonchalant.
  example: Étendu dans son hamac, il nous salua d'un geste nonchalant.
  plainEtymology: Vient d'un vieux verbe qui voulait dire « ne pas se soucier ».
  etymology: Participe de l'ancien verbe nonchaloir, de non et chaloir, « importer », du latin calere, « être chaud ».
  etymons: [{ dictId: latin, headword: calere, meaning: être chaud }]
  synonyms: [indolent, mou, insouciant]
  childSynonyms: [mou, lent]
  family: [nonchalance, nonchalamment]
  forms: [nonchalante]
- headword: nostalgique
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Un peu triste en repensant à de bons moments, comme aux dernières vacances.
    2: Qui regrette un temps passé ou un lieu qu'il a quitté.
    3: Qui éprouve ou exprime le regret du passé ou du pays lointain.
    4: Habité par un regret doux-amer, qui embellit ce qui a été perdu.
    5: Tourné avec regret vers ce qui n'est plus. Le « mélancolique » peut ignorer la cause de sa tristesse ; lui sait ce qui lui manque.
    6: Qui regrette un temps révolu ; en histoire politique, le mot, souvent substantivé, désigne les fidèles d'un régime disparu dont ils idéalisent le souvenir.
    7: Il qualifia d'abord des malades, soldats minés par le mal du pays ; en quittant la médecine, le regret qu'il exprime s'est déplacé d'un lieu vers un temps.
  childExample: Mamie devient nostalgique quand elle regarde les photos de son enfance.
  example: Nostalgique de ses années d'étudiant, il répète que tout était mieux alors.
  plainEtymology: Vient de deux mots grecs qui veulent dire « retour » et « douleur ».
  etymology: Dérivé de nostalgie, terme médical formé au XVIIe siècle sur le grec νόστος, « retour », et ἄλγος, « douleur ».
  etymons: [{ dictId: greek, headword: νόστος, meaning: retour }, { dictId: greek, headword: ἄλγος, meaning: douleur }]
  synonyms: [mélancolique]
  family: [nostalgie, nostalgiquement]
- headword: notion
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: L'idée que tu as d'une chose dans ta tête, comme savoir à peu près ce qu'est une heure.
    2: Idée générale que l'on se fait de quelque chose.
    3: Représentation abstraite par laquelle l'esprit saisit une chose.
    4: Idée générale, souvent intuitive, dont on se sert avant même de savoir la définir.
    5: Objet de pensée aux contours souples, reçu de la langue commune ; le « concept », lui, est construit et défini à l'intérieur d'une théorie.
    6: Idée générale ; les juristes la disent « à contenu variable » lorsque, comme l'ordre public ou la bonne foi, elle laisse au juge le soin de la préciser.
    7: Cicéron rendait par notio le nom grec de l'idée formée dans l'esprit ; dites communes, ces idées furent, des stoïciens à Spinoza, le fonds partagé de la raison.
  childExample: Quand je joue, je perds la notion du temps.
  example: La notion de bonheur paraît claire tant qu'on n'essaie pas de la définir.
  otherSenses:
    - { minLevel: 3, text: "Au pluriel, connaissances élémentaires dans un domaine." }
  plainEtymology: Vient d'un mot latin de la famille de « connaître ».
  etymology: Du latin notio, « connaissance, idée », de noscere, « apprendre à connaître ».
  etymons: [{ dictId: latin, headword: notio, meaning: idée }, { dictId: latin, headword: noscere, meaning: apprendre à connaître }]
  synonyms: [idée, concept]
  childSynonyms: [idée]
  family: [notionnel, notoire]
- headword: noumène
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Ce qu'une pomme serait vraiment, derrière tout ce qu'on peut en voir, toucher ou goûter.
    2: Une chose telle qu'elle serait en elle-même, et non telle qu'elle nous apparaît.
    3: En philosophie, réalité que l'on peut penser mais que les sens ne peuvent atteindre.
    4: Objet de pure pensée, situé hors de toute expérience possible et donc, selon Kant, inconnaissable.
    5: Réalité intelligible, par opposition au « phénomène », qui est donné dans l'espace et le temps ; le terme recouvre à peu près celui de « chose en soi ».
    6: Dans la Critique de la raison pure, concept limite d'un objet soustrait à l'intuition sensible ; le connaître positivement exigerait une intuition intellectuelle qui nous manque.
    7: Chez Platon, l'intelligible était l'objet même de la science ; Kant garde le mot et renverse le rapport, en nommant ainsi ce qui peut être pensé sans jamais être connu.
  childExample: Le philosophe appelle noumène la chose cachée derrière tout ce que nous voyons.
  example: Selon Kant, nous connaissons le phénomène, jamais le noumène.
  plainEtymology: Vient d'un mot grec qui veut dire « ce qui est pensé ».
  etymology: Par l'allemand de Kant, du grec νοούμενον, « ce qui est pensé », participe de νοέω, « penser ».
  etymons: [{ dictId: greek, headword: νοέω, meaning: penser }]
  synonyms: [chose en soi]
  family: [nouménal]
- headword: nuance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🎨
  levels:
    1: Chacune des sortes d'une même couleur, comme le bleu ciel et le bleu marine.
    2: Degré plus ou moins clair ou foncé d'une couleur.
    3: Chacun des degrés par lesquels peut passer une même couleur.
    4: Variation délicate d'une teinte, que seul un œil attentif distingue de ses voisines.
    5: Degré d'une couleur et, au figuré, écart subtil entre deux idées. Le « contraste » oppose franchement ; elle différencie à l'intérieur d'une ressemblance.
    6: Gradation fine d'une qualité sensible ; passé de la couleur au son, le terme désigne en musique les degrés d'intensité, du pianissimo au fortissimo.
    7: Née des reflets changeants des nues, cette gradation de teinte devient un idéal esthétique dans l'Art poétique de Verlaine, qui la préfère à la couleur.
  childExample: Le turquoise est ma nuance de bleu préférée.
  example: Le peintre chercha longtemps la nuance de gris exacte de ce ciel d'hiver.
  otherSenses:
    - { minLevel: 3, text: "Très petite différence entre deux mots, deux idées ou deux sentiments." }
    - { minLevel: 3, text: "En musique, degré de force avec lequel on joue un passage." }
  plainEtymology: Vient de « nue », un vieux nom du nuage, dont les couleurs changent doucement.
  etymology: De l'ancien verbe nuer, « assortir des teintes », dérivé de nue, qui remonte au latin nubes, « nuage ».
  etymons: [{ dictId: latin, headword: nubes, meaning: nuage }]
  synonyms: [teinte, ton]
  family: [nuancer, nuancier, nuage]
- headword: nuancer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire les choses plus finement, comme « un peu long » au lieu de « complètement nul ».
    2: Rendre un avis moins tranché en y ajoutant des précisions.
    3: Exprimer une pensée en tenant compte des différences fines et des exceptions.
    4: Corriger ce qu'un jugement avait de trop absolu, sans pour autant y renoncer.
    5: Au propre, graduer des couleurs ; au figuré, affiner un propos. « Atténuer » en diminue la force, tandis que ce verbe en accroît la justesse.
    6: Apporter des distinctions à une thèse ; dans la dissertation, c'est en délimiter la validité par la concession et la modalisation, démarche distincte de la réfutation.
    7: Terme de tapisserie et de peinture qui a supplanté « nuer », il a porté l'art des dégradés dans le jugement, où il signifie rendre moins tranché.
  childExample: Au lieu de dire que tout est nul, essaie de nuancer ton avis.
  example: Ce constat trop catégorique est à nuancer, car il souffre plusieurs exceptions.
  otherSenses:
    - { minLevel: 4, text: "Faire passer une couleur ou un son par des degrés délicats." }
  plainEtymology: Vient de « nuance », un mot de la famille de « nuage ».
  etymology: Dérivé de nuance, qui remonte, par nuer et nue, au latin nubes, « nuage ».
  etymons: [{ dictId: latin, headword: nubes, meaning: nuage }]
  synonyms: [tempérer, modérer, affiner]
  childSynonyms: [adoucir]
  family: [nuance, nuancé, nuancier]
- headword: oasis
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌴
  levels:
    1: Un coin du désert où il y a de l'eau et des palmiers.
    2: Endroit du désert où l'eau permet aux plantes de pousser et aux gens de vivre.
    3: Espace cultivé et habité en milieu désertique, grâce à un point d'eau.
    4: Îlot de verdure au milieu des terres arides, promesse de repos pour le voyageur.
    5: Lieu fertile isolé dans un désert ; au figuré, endroit ou moment préservé. Le « havre » protège d'une tempête, elle soulage d'une longue privation.
    6: En géographie, terroir irrigué en zone aride, œuvre des hommes plus que de la nature ; au Sahara, dattiers, arbres fruitiers et cultures basses s'y étagent.
    7: Mot égyptien qu'Hérodote emploie comme un nom de lieu, il est devenu celui de toute terre fertile entourée de désert, que Strabon compare déjà à une île.
  childExample: Au milieu du désert, les chameaux s'arrêtent dans une oasis pour boire.
  example: Après dix jours de dunes, la caravane aperçut les palmiers d'une oasis.
  otherSenses:
    - { minLevel: 3, text: "Lieu ou moment de calme au milieu de l'agitation." }
  plainEtymology: Vient d'un mot de l'Égypte ancienne, transmis par les Grecs.
  etymology: Par le bas latin, du grec ὄασις, lui-même emprunté à l'égyptien.
  etymons: [{ dictId: greek, headword: ὄασις, meaning: oasis }]
  family: [oasien]
- headword: obéir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire ce qu'on te demande, comme le chien qui s'assoit quand on dit « assis ! ».
    2: Faire ce qu'une personne ou une règle ordonne.
    3: Se conformer à la volonté de quelqu'un, à un ordre ou à une loi.
    4: Régler sa conduite sur une autorité, par respect, par habitude ou par crainte.
    5: Suivre un commandement et, pour les choses, être soumis à une force. On « cède » à la contrainte ; ce verbe suppose plutôt une autorité reconnue.
    6: Exécuter un ordre ; le droit de la fonction publique en fait un devoir, sauf si l'ordre est manifestement illégal et de nature à compromettre gravement un intérêt public.
    7: Étymologiquement « prêter l'oreille », le verbe de la soumission devient chez Rousseau celui de la liberté, dès lors que la loi suivie est celle qu'on s'est prescrite.
  childExample: Mon chiot apprend à obéir quand je lui dis de s'asseoir.
  example: Le soldat refusa d'obéir à un ordre qu'il jugeait criminel.
  otherSenses:
    - { minLevel: 3, text: "Pour une chose, être soumise à une force, à une commande ou à une loi naturelle." }
  plainEtymology: Vient d'un mot latin qui veut dire « prêter l'oreille ».
  etymology: Du latin oboedire, « prêter l'oreille, être soumis », formé sur audire, « entendre ».
  etymons: [{ dictId: latin, headword: oboedire, meaning: être soumis }, { dictId: latin, headword: audire, meaning: entendre }]
  synonyms: [obtempérer, écouter]
  childSynonyms: [écouter]
  family: [obéissance, obéissant, désobéir]
- headword: obérer
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Charger quelqu'un de dettes, comme d'un sac trop lourd qui l'empêche d'avancer.
    2: Faire peser de grosses dettes sur une personne ou un pays.
    3: Accabler d'une lourde charge financière.
    4: Grever un budget ou une fortune au point de compromettre l'avenir.
    5: Charger de dettes et, par extension, compromettre des chances. Plus grave qu'« endetter », il implique que le fardeau ôte toute marge d'action.
    6: Dans la langue des finances publiques, peser durablement sur des ressources, comme le service de la dette lorsqu'il réduit la capacité d'investir.
    7: Le verbe, qui signifie écraser de dettes, garde la trace du bronze monétaire romain ; la dette se disait aes alienum, « le bronze d'autrui ».
  childExample: Construire ce château va obérer le royaume, qui devra rembourser pendant cent ans.
  example: Ces emprunts risquent d'obérer les finances de la commune pour trente ans.
  otherSenses:
    - { minLevel: 6, text: "Compromettre le développement ou la réussite de quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « couvert de dettes ».
  etymology: Tiré d'obéré, du latin obaeratus, « endetté », formé sur aes, « bronze, argent ».
  etymons: [{ dictId: latin, headword: obaeratus, meaning: endetté }, { dictId: latin, headword: aes, meaning: bronze }]
  synonyms: [grever, endetter]
  family: [obéré]
- headword: objecter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Répondre « oui, mais… » pour expliquer pourquoi on n'est pas d'accord.
    2: Donner une raison contre ce que quelqu'un propose.
    3: Opposer un argument à une affirmation ou à un projet.
    4: Faire valoir une difficulté dans une discussion, pour éprouver une idée ou justifier un refus.
    5: Avancer une raison contraire, parfois un simple prétexte. « Réfuter » prétend détruire la thèse ; ce verbe la met seulement en demeure de répondre.
    6: Soulever un argument adverse ; dans l'écrit argumentatif, le tour « on objectera que » prête la parole à un contradicteur fictif, figure nommée prolepse.
    7: Du geste latin de jeter quelque chose devant quelqu'un, le verbe a tiré le sens de reprocher, aujourd'hui vieilli, et celui d'opposer une raison.
  childExample: Tout le monde est d'accord avec mon idée, personne n'a rien à objecter.
  example: On pourrait objecter à cette thèse qu'elle repose sur un seul témoignage.
  plainEtymology: Vient d'un mot latin qui veut dire « jeter devant ».
  etymology: Du latin objectare, « mettre devant, opposer », qui remonte à jacere, « jeter ».
  etymons: [{ dictId: latin, headword: objectare, meaning: opposer }]
  synonyms: [opposer, rétorquer, répliquer]
  childSynonyms: [répondre]
  family: [objection, objecteur]
- headword: objectif
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🎯
  levels:
    1: Ce que tu veux réussir, comme nager jusqu'au bout du bassin.
    2: Résultat que l'on cherche à atteindre.
    3: But précis que l'on fixe à une action.
    4: Résultat visé, assez bien défini pour qu'on puisse organiser ses efforts et mesurer son succès.
    5: Point visé par une opération militaire et, par extension, terme assigné à une entreprise. Plus concret que la « finalité », il comporte d'ordinaire une échéance.
    6: En gestion, résultat mesurable assigné à une équipe ; Peter Drucker en a fait le principe d'un mode de direction qui laisse le choix des moyens.
    7: Le nom du but vient de la stratégie, où l'on parlait de « point objectif » ; l'adjectif scolastique, lui, qualifiait ce qui est représenté dans l'esprit, presque l'inverse de son sens actuel.
  childExample: Cette année, je me suis fixé un objectif, savoir nager cinquante mètres.
  example: L'entreprise a dépassé son objectif de ventes, fixé à dix mille unités.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui décrit les faits tels qu'ils sont, sans parti pris." }
    - { minLevel: 3, text: "Système de lentilles d'un appareil photo ou d'un microscope, tourné vers ce que l'on observe." }
    - { partOfSpeech: adjective, minLevel: 5, text: "Qui existe indépendamment de l'esprit qui le pense, par opposition à subjectif." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui est placé devant ».
  etymology: Du latin médiéval objectivus, dérivé d'objectum, « ce qui est placé devant ».
  etymons: [{ dictId: latin, headword: objectum, meaning: chose placée devant }]
  synonyms: [but, cible, visée]
  family: [objet, objectivité, objectivement, objectiver]
  forms: [objective]
- headword: objection
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qu'on dit contre une idée, comme « on ne peut pas sortir, il pleut ! ».
    2: Raison que l'on donne pour montrer son désaccord.
    3: Argument opposé à une affirmation ou à une proposition.
    4: Difficulté soulevée contre une thèse, qui oblige son auteur à la défendre ou à la corriger.
    5: Raison contraire avancée dans un débat. La « protestation » exprime un refus, le « reproche » vise une personne ; elle porte sur le raisonnement et appelle une réponse.
    6: Opposition motivée ; dite de conscience, elle désigne en droit le refus d'accomplir une obligation, comme le service armé, au nom de ses convictions.
    7: L'argument adverse ouvrait chaque article de la question scolastique ; Descartes en prolonge la méthode en publiant ses Méditations avec les critiques de ses lecteurs et ses réponses.
  childExample: Si personne ne fait d'objection, nous jouerons à cache-cache.
  example: Le projet fut adopté sans que personne soulevât la moindre objection.
  plainEtymology: Vient d'un mot latin qui veut dire « action de mettre devant », comme un obstacle.
  etymology: Du bas latin objectio, « action d'opposer, reproche », d'objicere, « jeter devant ».
  etymons: [{ dictId: latin, headword: objectio, meaning: action d'opposer }, { dictId: latin, headword: objicere, meaning: jeter devant }]
  synonyms: [contre-argument, critique, contestation]
  childSynonyms: [critique]
  family: [objecter, objecteur]
- headword: objectiver
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Montrer à tous ce qu'on était seul à sentir, comme le thermomètre qui montre la fièvre.
    2: Transformer une impression en quelque chose que chacun peut observer.
    3: Donner à un état intérieur une forme extérieure, observable ou mesurable.
    4: Mettre à distance ce que l'on vit pour le considérer comme un fait et pouvoir l'étudier.
    5: Constituer en objet de connaissance, ou extérioriser. Le verbe est neutre, là où « réifier » dénonce la réduction d'un être à l'état de chose.
    6: En médecine, confirmer par un examen ce que le patient ressent ; en sociologie, construire un fait contre l'expérience immédiate, opération que Bourdieu applique au chercheur lui-même.
    7: Hérité de l'idéalisme allemand, le verbe dit comment le sujet se pose hors de soi dans ses œuvres ; le jeune Marx distingue ce mouvement, propre à tout travail, de l'aliénation.
  childExample: Tu te sens chaud, et le thermomètre permet d'objectiver cette impression par un nombre.
  example: L'enquête vise à objectiver par des chiffres un malaise jusque-là seulement ressenti.
  plainEtymology: Vient de « objectif », un mot de la famille de « objet ».
  etymology: Dérivé d'objectif, qui remonte au latin objectum, « ce qui est placé devant ».
  etymons: [{ dictId: latin, headword: objectum, meaning: chose placée devant }]
  synonyms: [extérioriser, matérialiser]
  family: [objectivation, objectif, objectivité, objet]
- headword: oblitérer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Mettre un coup de tampon sur un timbre pour qu'il ne serve pas deux fois.
    2: Marquer un timbre ou un billet pour montrer qu'il a servi.
    3: Annuler un timbre ou un titre de transport en y apposant une marque.
    4: Frapper d'une empreinte qui ôte toute valeur d'usage, sans détruire ce qu'elle recouvre.
    5: Annuler par un cachet et, en littérature, effacer peu à peu. Contrairement à « supprimer », le verbe suppose un recouvrement sous lequel quelque chose subsiste.
    6: En philatélie, annuler un timbre par un cachet qui le date et le localise ; la médecine emploie le même verbe pour un conduit qui se bouche.
    7: Le latin signifiait effacer des lettres, puis faire oublier ; la poste du XIXe siècle a inversé le geste, puisqu'on annule désormais en ajoutant une marque.
  childExample: La postière prend son tampon pour oblitérer le timbre.
  example: Le collectionneur fit oblitérer son timbre le premier jour de l'émission.
  otherSenses:
    - { register: formal, minLevel: 5, text: "Effacer progressivement une trace ou un souvenir." }
    - { minLevel: 6, text: "En médecine, boucher un vaisseau ou un conduit." }
  plainEtymology: Vient d'un mot latin qui veut dire « effacer ».
  etymology: Du latin oblitterare, « effacer, faire oublier », que l'on rattache à littera, « lettre ».
  etymons: [{ dictId: latin, headword: oblitterare, meaning: effacer }, { dictId: latin, headword: littera, meaning: lettre }]
  synonyms: [tamponner, composter]
  childSynonyms: [tamponner]
  family: [oblitération, oblitérateur]
- headword: obscur
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Où il fait presque noir, comme dans une cave sans lampe.
    2: Qui reçoit très peu de lumière, ou pas du tout.
    3: Qui est privé de lumière, au point qu'on y distingue mal les choses.
    4: Plongé dans une ombre qui dérobe les formes et fait naître l'inquiétude.
    5: Sans lumière et, au figuré, sans clarté ou sans renom. « Sombre » tire ses emplois figurés vers la tristesse ; lui, vers l'inconnu.
    6: Privé de lumière ; en optique, la chambre ainsi qualifiée est une boîte close où un petit trou projette l'image renversée du dehors.
    7: Du manque de jour, l'adjectif est passé dès le latin au manque d'intelligibilité ; surnom d'Héraclite, il devient chez les cartésiens l'opposé technique de l'idée claire.
  childExample: J'allume ma lampe de poche pour traverser le couloir obscur.
  example: Le prisonnier tâtonnait dans un cachot obscur, où le jour n'entrait jamais.
  otherSenses:
    - { minLevel: 3, text: "Difficile à comprendre ou à expliquer." }
    - { minLevel: 4, text: "Inconnu, sans renommée." }
  plainEtymology: Vient d'un mot latin qui veut dire « sombre ».
  etymology: Du latin obscurus, « sombre, caché ».
  etymons: [{ dictId: latin, headword: obscurus, meaning: sombre }]
  synonyms: [sombre, ténébreux, noir]
  family: [obscurité, obscurcir, obscurément]
  forms: [obscure]
- headword: obscurantisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Vouloir empêcher les gens d'apprendre, par exemple en fermant les écoles et en brûlant les livres.
    2: Attitude de ceux qui refusent que le savoir se répande.
    3: Hostilité à la diffusion de l'instruction, de la science et de l'esprit critique.
    4: Volonté de maintenir les esprits dans l'ignorance, souvent pour protéger un dogme ou un pouvoir ; le mot est toujours une accusation.
    5: Opposition délibérée au savoir. L'« ignorance » est un état dont on peut sortir ; il en fait un programme que l'on impose aux autres.
    6: Refus de la connaissance rationnelle ; les historiens traitent le terme en catégorie polémique et contestent son application en bloc au Moyen Âge.
    7: Répandu au début du XIXe siècle, le mot retourne la métaphore des Lumières pour désigner leurs adversaires, accusés de faire la nuit en combattant l'instruction du peuple.
  childExample: Brûler les livres pour empêcher les gens de s'instruire, c'est de l'obscurantisme.
  example: Les philosophes des Lumières combattirent la superstition et l'obscurantisme.
  plainEtymology: Vient de la famille de « obscur », car on compare l'ignorance à la nuit.
  etymology: Dérivé de l'ancien mot obscurant, « ennemi des Lumières », qui remonte au latin obscurare, « assombrir ».
  etymons: [{ dictId: latin, headword: obscurare, meaning: assombrir }]
  family: [obscurantiste, obscur, obscurcir]
- headword: obscurité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Le noir, quand la lumière est éteinte et qu'on ne voit plus rien.
    2: Absence de lumière dans un lieu.
    3: État d'un lieu que la lumière n'éclaire pas, ou presque pas.
    4: Absence de clarté qui efface les repères, et peut aussi bien effrayer que protéger.
    5: Défaut de lumière et, au figuré, d'intelligibilité ou de notoriété. Plus complète que la « pénombre », elle n'a pas la résonance morale des « ténèbres ».
    6: Absence de stimulation lumineuse ; en physiologie, elle favorise la sécrétion de mélatonine, et l'œil met environ une demi-heure à s'y adapter pleinement.
    7: Ce manque de lumière désignait déjà, dans la rhétorique latine, un vice du style ; condamné par Boileau, il devient avec Mallarmé une exigence assumée de la poésie.
  childExample: La lampe s'éteint et j'avance à tâtons dans l'obscurité.
  example: Une panne de courant plongea tout le quartier dans l'obscurité.
  otherSenses:
    - { minLevel: 4, text: "Caractère de ce qui est difficile à comprendre." }
    - { register: formal, minLevel: 5, text: "Situation d'une personne qui reste inconnue." }
  plainEtymology: Vient d'un mot latin de la famille de « obscur », qui veut dire « sombre ».
  etymology: Du latin obscuritas, dérivé d'obscurus, « sombre ».
  etymons: [{ dictId: latin, headword: obscuritas, meaning: absence de lumière }, { dictId: latin, headword: obscurus, meaning: sombre }]
  synonyms: [noir, ténèbres, nuit]
  family: [obscur, obscurcir, obscurément]
- headword: obséquieux
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Beaucoup trop poli, comme un valet qui fait dix révérences pour plaire au roi.
    2: Qui exagère la politesse pour se faire bien voir.
    3: Qui multiplie les marques de respect, par servilité ou par intérêt.
    4: D'un empressement si appuyé envers les puissants qu'il gêne et fait soupçonner l'hypocrisie.
    5: Poli jusqu'à la bassesse. L'homme « déférent » garde sa dignité, le « flatteur » agit par l'éloge ; lui s'abaisse par ses manières.
    6: Servilement empressé ; le trait définit un type romanesque, celui du subalterne dont l'humilité affichée couvre l'ambition, comme Uriah Heep chez Dickens.
    7: L'obsequium romain était la déférence due, notamment par l'affranchi à son patron ; l'adjectif français n'en retient plus que l'excès, un respect devenu servile.
  childExample: Le serviteur obséquieux s'incline jusqu'à terre à chaque mot du roi.
  example: Cassant avec ses employés, il devenait obséquieux devant le directeur et multipliait les courbettes.
  plainEtymology: Vient d'un mot latin qui veut dire « prêt à obéir ».
  etymology: Du latin obsequiosus, « complaisant », d'obsequium, « complaisance », formé sur sequi, « suivre ».
  etymons: [{ dictId: latin, headword: obsequiosus, meaning: complaisant }, { dictId: latin, headword: obsequium, meaning: complaisance }]
  synonyms: [servile, rampant, flagorneur]
  childSynonyms: [flatteur]
  family: [obséquiosité, obséquieusement]
  forms: [obséquieuse]
- headword: obsession
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Une idée qui tourne sans arrêt dans ta tête et ne veut pas partir.
    2: Pensée qui revient tout le temps et qu'on n'arrive pas à chasser.
    3: Idée ou image qui s'impose à l'esprit de façon répétée.
    4: Préoccupation envahissante, crainte ou désir, qui finit par évincer toutes les autres.
    5: Pensée qui assiège l'esprit et, par affaiblissement, souci dominant. La « hantise » est toujours une peur, la « manie » une conduite ; elle peut être un désir.
    6: En psychiatrie, pensée intrusive et récurrente, source d'anxiété, que le sujet reconnaît comme sienne et tente souvent de neutraliser par des compulsions.
    7: Siège d'une ville, puis assaut du démon agissant du dehors, à la différence de la possession, le mot a été intériorisé par les aliénistes en idée qui s'impose.
  childExample: Il pense à ce jeu du matin au soir, c'est devenu une obsession.
  example: Retrouver la baleine blanche est l'obsession qui ronge jour et nuit le capitaine Achab.
  plainEtymology: Vient d'un mot latin qui désignait le siège d'une ville encerclée.
  etymology: Du latin obsessio, « siège, blocus », d'obsidere, « assiéger ».
  etymons: [{ dictId: latin, headword: obsessio, meaning: blocus }, { dictId: latin, headword: obsidere, meaning: assiéger }]
  synonyms: [idée fixe, hantise]
  family: [obséder, obsédant, obsessionnel]
- headword: obsidional
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui concerne une ville entourée d'ennemis, d'où personne ne peut plus sortir.
    2: Qui a rapport au siège d'une ville par une armée.
    3: Relatif aux villes assiégées et à ceux qui y sont enfermés.
    4: Propre à une place encerclée, ou à l'état d'esprit de qui se croit cerné d'ennemis.
    5: Au propre, relatif à un siège ; au figuré, marqué par la peur de l'encerclement. Il se dit surtout d'un groupe, là où « paranoïaque » vise d'abord l'individu.
    6: Lié à un siège ; la numismatique qualifie ainsi les monnaies de nécessité frappées dans une place investie, parfois avec de la vaisselle fondue.
    7: L'adjectif du siège qualifiait la couronne d'herbe offerte au Romain qui délivrait des assiégés ; appliqué à la « fièvre » des Parisiens de 1870, il a gagné la psychologie collective.
  childExample: Pris d'un délire obsidional, le roi croit son château encerclé par des ennemis.
  example: Ce régime entretient un complexe obsidional en se présentant comme une forteresse assiégée.
  plainEtymology: Vient d'un mot latin qui désignait le siège d'une ville.
  etymology: Du latin obsidionalis, « de siège », dérivé d'obsidio, « siège ».
  etymons: [{ dictId: latin, headword: obsidionalis, meaning: de siège }, { dictId: latin, headword: obsidio, meaning: siège d'une ville }]
  family: [obséder, obsession]
  forms: [obsidionale, obsidionaux]
- headword: obsolète
  partOfSpeech: adjective
  minLevel: 5
  emoji: 💾
  levels:
    1: Qui ne sert plus parce qu'on a inventé mieux, comme la machine à écrire.
    2: Qui est dépassé et que l'on n'utilise plus.
    3: Qui est sorti de l'usage ou que le progrès a rendu inadapté.
    4: Déclassé par l'apparition de quelque chose de plus récent, même s'il fonctionne encore.
    5: Hors d'usage, en parlant d'un mot, d'une technique ou d'une règle. « Désuet » garde un charme, « vétuste » dit l'usure ; cet adjectif constate un remplacement.
    6: En économie, se dit d'un équipement déprécié par l'innovation et non par l'usure physique, perte de valeur que l'amortissement doit anticiper.
    7: Longtemps réservé par les grammairiens aux mots tombés en désuétude, il s'est étendu au XXe siècle, sous l'influence de l'anglais, aux techniques dépassées.
  childExample: Ce vieil ordinateur marche encore, mais il est obsolète et n'accepte aucun jeu récent.
  example: Le courrier électronique a rendu le télécopieur obsolète.
  plainEtymology: Vient d'un mot latin qui veut dire « usé, passé de mode ».
  etymology: Du latin obsoletus, « usé, tombé en désuétude ».
  etymons: [{ dictId: latin, headword: obsoletus, meaning: tombé en désuétude }]
  synonyms: [dépassé, périmé, désuet, caduc]
  childSynonyms: [dépassé, démodé]
  family: [obsolescence, obsolescent]
- headword: obstacle
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🚧
  levels:
    1: Ce qui barre le chemin, comme un arbre tombé sur la route.
    2: Chose qui gêne ou empêche le passage.
    3: Objet qui arrête ou ralentit un mouvement et qu'il faut franchir ou contourner.
    4: Ce qui se dresse entre quelqu'un et son but, et met sa volonté à l'épreuve.
    5: Ce qui barre la route, au propre comme au figuré. La « difficulté » tient à la tâche elle-même ; lui vient se placer en travers.
    6: Ce qui s'oppose à une progression ; en dramaturgie, force extérieure ou intérieure qui contrarie le désir du héros et forme le nœud de l'action.
    7: Littéralement ce qui se tient devant ; Bachelard déplace cet empêchement à l'intérieur de l'esprit, en le disant épistémologique lorsque le savoir acquis bloque la connaissance nouvelle.
  childExample: Le cheval prend son élan et saute par-dessus l'obstacle.
  example: Le radar de la voiture détecte tout obstacle situé sur sa trajectoire.
  otherSenses:
    - { minLevel: 2, text: "Difficulté qui empêche de réaliser un projet." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui se tient devant ».
  etymology: Du latin obstaculum, d'obstare, « se tenir devant ».
  etymons: [{ dictId: latin, headword: obstaculum, meaning: empêchement }, { dictId: latin, headword: obstare, meaning: se tenir devant }]
  synonyms: [barrière, barrage, entrave]
- headword: obstination
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand on refuse de changer d'idée, comme un âne qui ne veut pas avancer.
    2: Caractère d'une personne qui ne veut jamais céder ni abandonner.
    3: Attachement tenace à une idée ou à une entreprise, malgré les obstacles et les conseils.
    4: Refus de renoncer, que l'on admire quand il réussit et que l'on juge aveugle quand il échoue.
    5: Persistance inflexible dans une résolution. La « persévérance » reste guidée par la raison ; elle peut survivre à tous les motifs qui la justifiaient.
    6: Persistance excessive ; dite déraisonnable, elle désigne en droit de la santé la poursuite de traitements inutiles ou disproportionnés, que proscrit la loi Leonetti de 2005.
    7: Fermeté parfois louable en latin, elle devient chez les théologiens l'endurcissement dans le péché ; le refus de céder garde en français cette double valeur.
  childExample: Avec obstination, la fourmi recommence dix fois à grimper sur le mur.
  example: Son obstination à nier l'évidence a découragé jusqu'à son avocat.
  plainEtymology: Vient d'un mot latin qui veut dire « fermeté ».
  etymology: Du latin obstinatio, « constance, fermeté », d'obstinare, « vouloir fermement ».
  etymons: [{ dictId: latin, headword: obstinatio, meaning: fermeté }]
  synonyms: [entêtement, acharnement, opiniâtreté, ténacité]
  childSynonyms: [entêtement]
  family: [obstiné, obstiner, obstinément]
- headword: obstiné
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui continue et ne change pas d'idée, même quand tout le monde lui dit d'arrêter.
    2: Qui refuse de céder ou d'abandonner.
    3: Qui persiste dans son idée ou son action malgré les difficultés.
    4: Que ni les échecs ni les avis ne détournent de sa résolution, à tort ou à raison.
    5: Qui ne démord pas et, en parlant des choses, qui ne cesse pas. « Têtu » décrit un tempérament ; ce mot, plutôt une conduite tendue vers un but.
    6: Qui persiste sans varier ; en musique, se dit d'une basse répétant la même formule sous des variations, comme dans la passacaille baroque.
    7: Participe d'un verbe latin apparenté à « se tenir debout », il peint celui qui campe sur sa position ; l'italien en a tiré le terme musical ostinato.
  childExample: Obstiné, Noé refuse d'aller dormir avant d'avoir fini son puzzle.
  example: À toutes les questions du juge, il opposa un silence obstiné.
  plainEtymology: Vient d'un mot latin qui veut dire « bien décidé ».
  etymology: Du latin obstinatus, « résolu, opiniâtre ».
  etymons: [{ dictId: latin, headword: obstinatus, meaning: résolu }]
  synonyms: [têtu, entêté, opiniâtre, tenace]
  childSynonyms: [têtu]
  family: [obstination, obstiner, obstinément]
  forms: [obstinée]
- headword: obvier
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Agir à l'avance pour éviter un ennui, comme prendre un parapluie avant la pluie.
    2: Prendre des précautions pour qu'un problème n'arrive pas.
    3: Faire obstacle à un mal ou à un inconvénient prévisible.
    4: Aller au-devant d'une difficulté pour l'écarter ; le verbe se construit avec « à » et appartient à l'écrit.
    5: Parer à un mal possible. On « remédie » à ce qui est survenu, on « pallie » ce qu'on ne peut guérir ; ici, l'on devance.
    6: Dans la langue juridique et administrative, prévenir un risque, fraude ou abus, par une disposition prise à cette fin ; il sert à motiver une mesure.
    7: Du latin « aller sur le chemin de », le verbe n'a gardé que l'idée de barrer la route à un mal, tandis qu'« obvie » retient celle de venir à l'esprit.
  childExample: Pour obvier au risque de se perdre, le Petit Poucet sème des cailloux.
  example: Afin d'obvier à toute contestation future, le notaire fit signer chaque page.
  plainEtymology: Vient d'un mot latin qui veut dire « aller au-devant ».
  etymology: Du bas latin obviare, « aller au-devant, s'opposer », formé sur via, « chemin ».
  etymons: [{ dictId: latin, headword: obviare, meaning: aller au-devant }, { dictId: latin, headword: via, meaning: chemin }]
  synonyms: [parer, prévenir]
  childSynonyms: [éviter, empêcher]
  family: [obvie, dévier]
- headword: occulter
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Cacher quelque chose, comme un gros nuage qui passe devant le soleil.
    2: Empêcher qu'une chose soit vue ou connue.
    3: Dérober à la vue ou passer sous silence.
    4: Tenir dans l'ombre un fait gênant, volontairement ou en attirant l'attention ailleurs.
    5: Masquer une lumière et, au figuré, soustraire à la conscience. « Nier » affronte le fait pour le rejeter ; ce verbe fait en sorte qu'il ne paraisse pas.
    6: En astronomie, cacher un astre en passant devant lui ; c'est en observant une étoile ainsi masquée qu'on découvrit en 1977 les anneaux d'Uranus.
    7: Longtemps cantonné aux sciences, ce verbe signifiant cacher s'est répandu au XXe siècle dans la critique des idéologies et des mémoires, sans la couleur magique d'« occulte ».
  childExample: Pendant l'éclipse, la Lune vient occulter le Soleil.
  example: Ces bons résultats ne doivent pas occulter les difficultés qui demeurent.
  plainEtymology: Vient d'un mot latin qui veut dire « cacher ».
  etymology: Du latin occultare, « cacher, dissimuler ».
  etymons: [{ dictId: latin, headword: occultare, meaning: cacher }]
  synonyms: [masquer, dissimuler, cacher]
  childSynonyms: [cacher]
  family: [occulte, occultation, occultant]
- headword: océan
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌊
  levels:
    1: Une mer immense, comme celle qui sépare la France de l'Amérique.
    2: Très grande étendue d'eau salée entre les continents.
    3: Vaste masse d'eau salée qui couvre environ sept dixièmes du globe, ou chacune de ses grandes divisions.
    4: Étendue marine sans bornes visibles, devenue l'image de l'infini et de la puissance des éléments.
    5: Grande étendue salée et, au figuré, immensité où l'on se perd. La « mer », au sens strict, est plus petite et davantage bordée de terres.
    6: En sciences de la Terre, bassin marin à plancher basaltique, né d'une dorsale ; ses eaux régulent le climat en stockant chaleur et carbone.
    7: Chez Homère, c'est un fleuve divin qui ceint la terre ; le nom passa à la mer extérieure, au-delà de Gibraltar, puis à chacune des grandes étendues marines.
  childExample: Le Pacifique est le plus grand océan du monde.
  example: La Réunion est une île française de l'océan Indien.
  otherSenses:
    - { minLevel: 3, text: "Très grande étendue ou très grande quantité de quelque chose." }
  plainEtymology: Vient du nom d'un dieu grec, un fleuve géant qui entourait la Terre.
  etymology: Par le latin oceanus, du grec Ὠκεανός, nom du dieu-fleuve qui entoure le monde.
  etymons: [{ dictId: latin, headword: oceanus, meaning: mer extérieure }, { dictId: greek, headword: Ὠκεανός, meaning: fleuve entourant le monde }]
  synonyms: [mer]
  family: [océanique, océanographie, océanographe]
- headword: ode
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Un poème qui dit combien on admire quelqu'un ou quelque chose, comme le printemps.
    2: Poème écrit pour célébrer une personne, une chose ou un événement.
    3: Poème lyrique en strophes, qui célèbre un sujet ou exprime un sentiment.
    4: Chant de célébration, solennel quand il loue les héros, gracieux quand il dit l'amour et la fuite du temps.
    5: Poème de louange et, par extension, toute œuvre qui exalte son sujet. L'« élégie » se plaint, l'« hymne » parle pour une communauté ; elle célèbre à voix personnelle.
    6: Forme lyrique strophique ; on distingue le modèle de Pindare, en triades de strophe, antistrophe et épode, et celui d'Horace, plus bref et familier.
    7: Simple chant en grec, elle est acclimatée par la Pléiade contre les formes médiévales ; le recueil de Ronsard, en 1550, en fait le grand genre lyrique français.
  childExample: Le poète a écrit une ode pour chanter la beauté du printemps.
  example: « Mignonne, allons voir si la rose » est le début d'une ode de Ronsard.
  plainEtymology: Vient d'un mot grec qui veut dire « chant ».
  etymology: Par le bas latin oda, du grec ᾠδή, « chant ».
  etymons: [{ dictId: latin, headword: oda, meaning: chant }, { dictId: greek, headword: ᾠδή, meaning: chant }]
  synonyms: [hymne, chant]
  family: [odelette, mélodie, parodie]
- headword: odieux
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Si méchant qu'on le déteste, comme la belle-mère de Cendrillon.
    2: Qui se fait détester par sa méchanceté.
    3: Qui provoque la haine, le dégoût ou l'indignation.
    4: Qui révolte la conscience par sa cruauté ou sa bassesse ; le mot condamne sans appel.
    5: Digne de haine et, par hyperbole, insupportable. « Atroce » mesure la souffrance infligée ; cet adjectif, la réprobation que l'acte soulève.
    6: Qui suscite l'aversion ; en droit international, une doctrine qualifie ainsi la dette contractée par un régime contre l'intérêt de son peuple, au su des prêteurs.
    7: Il sert d'adjectif savant à « haine », mot germanique, mais au sens passif, celui qui est haï ; la tragédie classique le dit même du jour ou de la vie.
  childExample: Ce garçon est odieux, il fait pleurer les petits pour s'amuser.
  example: Ce crime odieux a soulevé l'indignation de tout le pays.
  otherSenses:
    - { minLevel: 3, text: "Très désagréable, insupportable dans son comportement." }
  plainEtymology: Vient d'un mot latin qui veut dire « haine ».
  etymology: Du latin odiosus, « haïssable », d'odium, « haine ».
  etymons: [{ dictId: latin, headword: odiosus, meaning: haïssable }, { dictId: latin, headword: odium, meaning: haine }]
  synonyms: [détestable, ignoble, abject, exécrable]
  childSynonyms: [détestable, méchant]
  family: [odieusement]
  forms: [odieuse]
- headword: odyssée
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Un très long voyage plein d'aventures, comme celui d'Ulysse.
    2: Long voyage rempli de dangers et de surprises.
    3: Voyage mouvementé, marqué par de nombreuses épreuves.
    4: Suite d'errances et d'aventures qui donne à un trajet, ou à une vie, une allure héroïque.
    5: Voyage semé d'épreuves et, au figuré, destinée agitée. Le « périple » peut suivre un programme ; elle suppose des détours subis et une arrivée incertaine.
    6: Récit d'errance aventureuse ; la critique y reconnaît le schéma du retour différé, que Joyce a transposé en une seule journée dublinoise.
    7: Le titre homérique, tiré du nom grec d'Ulysse, est devenu par antonomase celui de tout voyage éprouvant ; Levinas oppose ce trajet qui ramène chez soi au départ sans retour d'Abraham.
  childExample: Tempête, panne et nuit dans la forêt, notre retour fut une odyssée digne d'Ulysse !
  example: Les rescapés ont raconté leur odyssée de deux ans à travers les glaces.
  plainEtymology: Vient du titre du poème grec qui raconte le voyage d'Ulysse.
  etymology: Du titre du poème d'Homère, en grec Ὀδύσσεια, formé sur Ὀδυσσεύς, « Ulysse ».
  etymons: [{ dictId: greek, headword: Ὀδύσσεια, meaning: poème d'Ulysse }, { dictId: greek, headword: Ὀδυσσεύς, meaning: Ulysse }]
  synonyms: [périple, épopée, aventure]
  childSynonyms: [aventure, voyage]
  family: [odysséen]
- headword: oisif
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui passe ses journées sans rien faire, allongé sur le canapé.
    2: Qui ne travaille pas et n'a aucune occupation.
    3: Qui vit sans exercer d'activité, de façon passagère ou habituelle.
    4: Qui dispose de tout son temps et ne l'emploie à rien, souvent parce que sa fortune le lui permet.
    5: Sans occupation. Le « paresseux » répugne à l'effort, le « désœuvré » souffre de son vide ; lui peut s'accommoder fort bien de son état.
    6: Qui ne produit pas ; Saint-Simon oppose sous ce nom les rentiers aux industriels, et Veblen analyse le loisir de tels groupes comme une preuve de rang.
    7: Parent d'« oiseux », avec lequel il s'est longtemps confondu, il s'est réservé les personnes inoccupées, laissant à l'autre les propos inutiles.
  childExample: Ce prince oisif ne fait rien de ses journées, à part bâiller.
  example: Retraité depuis peu, il ne supporte pas de rester oisif et cherche une occupation.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Personne qui vit sans avoir à travailler." }
  plainEtymology: Vient d'un mot latin qui veut dire « temps libre ».
  etymology: De l'ancien français oisdif, apparenté à oiseux, du latin otiosus, « inoccupé », d'otium, « loisir ».
  etymons: [{ dictId: latin, headword: otiosus, meaning: inoccupé }, { dictId: latin, headword: otium, meaning: loisir }]
  synonyms: [désœuvré, inoccupé, inactif]
  family: [oisiveté, oisivement, oiseux]
  forms: [oisive]
- headword: oisiveté
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La vie de quelqu'un qui se tourne les pouces du matin au soir.
    2: Le fait de vivre sans travail et sans occupation.
    3: État d'une personne qui n'exerce aucune activité.
    4: Inaction prolongée, que la morale commune accuse de favoriser les vices et que d'autres savourent comme une liberté.
    5: Absence d'occupation. Le « loisir » est un temps gagné sur le travail, la « paresse » un penchant ; elle est un état, voire un genre de vie.
    6: Vie sans travail ; l'histoire sociale montre qu'elle fut, sous l'Ancien Régime, un signe de rang chez le noble et un motif d'enfermement chez le pauvre.
    7: Héritière de l'otium, loisir studieux des Romains, cette inactivité devient dans la règle de saint Benoît l'ennemie de l'âme, avant que Stevenson ou Russell n'en fassent l'éloge.
  childExample: Le roi ne travaille jamais et s'ennuie dans son oisiveté.
  example: Le proverbe prétend que l'oisiveté est la mère de tous les vices.
  plainEtymology: Vient de « oisif », d'un mot latin qui veut dire « temps libre ».
  etymology: Dérivé d'oisif, qui se rattache au latin otium, « loisir ».
  etymons: [{ dictId: latin, headword: otium, meaning: loisir }]
  synonyms: [désœuvrement, inaction, inactivité]
  family: [oisif, oisivement, oiseux]
- headword: oligarchie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Un pays où quelques familles puissantes décident de tout pour les autres.
    2: Gouvernement dans lequel un petit groupe garde tout le pouvoir.
    3: Régime politique où l'autorité appartient à un petit nombre de personnes ou de familles.
    4: Domination d'une minorité fermée, soupçonnée de gouverner dans son seul intérêt.
    5: Pouvoir de quelques-uns et, par métonymie, ce groupe lui-même. L'« aristocratie » se réclame de l'excellence ; ce terme ne retient que le petit nombre.
    6: En sociologie politique, concentration du pouvoir chez quelques dirigeants ; Robert Michels y voit une « loi d'airain » de toute organisation, même démocratique.
    7: Gouvernement du petit nombre, elle est pour Aristote la déviation de l'aristocratie ; il la définit au fond par la richesse des gouvernants plutôt que par leur effectif.
  childExample: Dans cette cité, cinq familles décident de tout, c'est une oligarchie.
  example: Aux mains d'un petit nombre de familles, la république de Venise était une oligarchie.
  plainEtymology: Vient de deux mots grecs qui veulent dire « peu nombreux » et « commander ».
  etymology: Du grec ὀλιγαρχία, de ὀλίγος, « peu nombreux », et ἄρχω, « commander ».
  etymons: [{ dictId: greek, headword: ὀλιγαρχία, meaning: pouvoir de quelques-uns }, { dictId: greek, headword: ὀλίγος, meaning: peu nombreux }]
  family: [oligarque, oligarchique]
- headword: ombre
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: La forme sombre qui te suit par terre quand il y a du soleil.
    2: Zone sombre qui se forme derrière ce qui arrête la lumière.
    3: Espace ou surface privés de lumière par un corps opaque, dont ils reproduisent souvent le contour.
    4: Obscurité partielle que projette un corps, ressentie comme un abri, une menace ou un double sans épaisseur.
    5: Zone soustraite à la lumière ; au figuré, secret ou apparence vaine. À la différence de l'« obscurité », elle suppose une source lumineuse et un écran.
    6: Région que n'atteignent pas les rayons d'une source ; le dessin distingue celle dite propre, sur l'objet, et celle dite portée, sur ce qui l'entoure.
    7: Silhouette obscure et, dès le latin, fantôme des morts, elle figure l'illusion dans la caverne de Platon, tandis que Pline fait naître la peinture du tracé de son contour.
  childExample: Le soir, au soleil, mon ombre s'allonge sur le trottoir.
  example: Par cette chaleur, nous déjeunerons à l'ombre du tilleul.
  otherSenses:
    - { minLevel: 3, text: "Situation de ce qui reste caché, secret ou inconnu." }
    - { minLevel: 3, text: "Trace très légère, comme dans « pas l'ombre d'un doute »." }
    - { register: formal, minLevel: 4, text: "Fantôme d'un mort, dans les croyances antiques." }
  plainEtymology: Vient du mot latin « umbra », qui avait le même sens.
  etymology: Du latin umbra, « ombre », et aussi « fantôme ».
  etymons: [{ dictId: latin, headword: umbra, meaning: ombre }]
  synonyms: [ombrage, silhouette]
  family: [ombrage, ombrelle, ombragé, pénombre]
- headword: omettre
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Ne pas dire ou ne pas faire quelque chose, comme sauter un nom dans une liste.
    2: Laisser de côté une chose qu'il fallait dire ou faire.
    3: S'abstenir, volontairement ou non, de mentionner ou d'accomplir quelque chose.
    4: Passer sur ce qu'on attendait, sans que le mot dise s'il y a distraction ou calcul.
    5: Ne pas inclure ou ne pas faire. « Oublier » est involontaire, « taire » délibéré ; ce verbe constate le manque et laisse l'intention indécise.
    6: S'abstenir d'un acte requis ; le droit pénal ne le punit que si un texte impose d'agir, comme pour le secours dû à une personne en péril.
    7: Du latin « laisser aller », refait sur « mettre », il nomme un non-agir dont la morale chrétienne a fait une manière de pécher, à côté de la pensée, de la parole et de l'action.
  childExample: Raconte-moi toute ta journée, sans omettre un seul détail.
  example: Le vendeur a pris soin d'omettre dans son annonce que le toit fuyait.
  plainEtymology: Vient d'un mot latin qui veut dire « laisser de côté ».
  etymology: Du latin omittere, « laisser échapper », formé sur mittere, « envoyer ».
  etymons: [{ dictId: latin, headword: omittere, meaning: laisser échapper }, { dictId: latin, headword: mittere, meaning: envoyer }]
  synonyms: [oublier, négliger, taire]
  childSynonyms: [oublier, sauter]
  family: [omission, mettre]
- headword: omnivore
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui mange de tout, des plantes et de la viande, comme l'ours ou le cochon.
    2: Qui se nourrit à la fois de végétaux et d'animaux.
    3: Dont le régime comprend des aliments d'origine animale et végétale.
    4: Capable de tirer parti de nourritures très diverses, ce qui facilite l'adaptation à des milieux variés.
    5: Qui mange de tout, à la différence de l'herbivore et du carnivore ; au figuré, se dit d'un lecteur ou d'un esprit aux goûts éclectiques.
    6: En écologie, qualifie un consommateur qui se nourrit à plusieurs niveaux trophiques ; chez les mammifères, des molaires à tubercules arrondis signalent souvent ce régime.
    7: Terme de naturaliste pour l'animal qui mange de tout, il a été repris par le sociologue Richard Peterson pour décrire des élites mêlant goûts savants et populaires.
  childExample: L'ours est omnivore, il mange des fruits, du miel et des poissons.
  example: Le sanglier, omnivore, se nourrit aussi bien de glands que de petits rongeurs.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Animal qui mange aussi bien des plantes que de la chair." }
  plainEtymology: Vient de deux mots latins qui veulent dire « tout » et « dévorer ».
  etymology: Du latin omnivorus, d'omnis, « tout », et vorare, « dévorer ».
  etymons: [{ dictId: latin, headword: omnivorus, meaning: qui dévore tout }, { dictId: latin, headword: omnis, meaning: tout }, { dictId: latin, headword: vorare, meaning: dévorer }]
  family: [carnivore, herbivore, vorace, dévorer]
- headword: onirique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui ressemble à un rêve, comme un dessin où les poissons volent dans le ciel.
    2: Qui vient des rêves ou qui y fait penser.
    3: Relatif au rêve, ou qui en a l'étrangeté.
    4: Qui baigne dans l'atmosphère flottante du songe, où les images s'enchaînent hors de la logique.
    5: Propre au rêve nocturne et, par extension, aux œuvres qui l'évoquent. « Rêveur » se dit des personnes ; « féerique » suppose un enchantement qui peut manquer ici.
    6: Relatif au rêve ; les neurosciences parlent ainsi de l'activité mentale du dormeur, particulièrement vive pendant le sommeil paradoxal sans lui être réservée.
    7: Entré par la médecine à la fin du XIXe siècle, pour un délire semblable au rêve, l'adjectif est devenu, dans le sillage du surréalisme, une catégorie esthétique.
  childExample: Ce dessin animé nous emmène dans un monde onirique, où tout ressemble à un rêve.
  example: Avec ses amoureux flottant comme en songe, Chagall crée un univers onirique.
  plainEtymology: Vient d'un mot grec qui veut dire « rêve ».
  etymology: Formé sur le grec ὄνειρος, « songe ».
  etymons: [{ dictId: greek, headword: ὄνειρος, meaning: songe }]
  synonyms: [irréel, fantasmagorique]
  family: [onirisme, oniromancie]
- headword: ontologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Se demander ce que veut dire « exister », pour un caillou, un nombre ou un dragon.
    2: Réflexion sur ce qui existe et sur ce que signifie exister.
    3: Partie de la philosophie qui étudie l'être en général.
    4: Étude de ce que toutes les choses ont en commun du seul fait qu'elles sont, et de leurs grandes catégories.
    5: Théorie de l'être et, par extension, inventaire des entités qu'une doctrine admet. L'« épistémologie » demande comment nous connaissons ; elle, ce qu'il y a.
    6: Doctrine de ce qui est ; en philosophie analytique, Quine la lit dans les entités sur lesquelles une théorie doit quantifier pour être vraie.
    7: Le mot, forgé au début du XVIIe siècle, baptise tardivement la science aristotélicienne de l'être ; Heidegger reproche à cette tradition d'avoir confondu l'être avec l'étant.
  childExample: Se demander ce que veut dire « exister », c'est faire de l'ontologie.
  example: L'ontologie se définit comme l'étude de l'être en tant qu'être.
  otherSenses:
    - { minLevel: 6, text: "En informatique, description formelle des concepts d'un domaine et de leurs relations." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « ce qui est » et « étude ».
  etymology: Du latin savant ontologia, formé sur le participe du grec εἰμί, « être », et sur λόγος, « discours ».
  etymons: [{ dictId: greek, headword: εἰμί, meaning: être }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [ontologique, ontologiquement, ontique]
- headword: ontologique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui parle de ce qui existe vraiment, comme la question « les nombres existent-ils ? ».
    2: Qui concerne l'existence même des choses.
    3: Relatif à l'être et à son étude philosophique.
    4: Qui touche à la nature profonde d'une chose, et non à son apparence ou à ce que nous en savons.
    5: Qui relève de l'être même ; par extension, constitutif. Une indétermination ainsi qualifiée réside dans les choses, alors qu'« épistémique », elle tiendrait à notre ignorance.
    6: Relatif à l'être ; Heidegger réserve le terme à l'interrogation sur l'être lui-même et nomme « ontique » ce qui concerne les étants particuliers.
    7: Cet adjectif de l'être doit sa fortune à Kant, qui nomma ainsi, pour la réfuter, la preuve tirant l'existence de Dieu de son seul concept.
  childExample: Se demander si les nombres existent vraiment, c'est poser une question ontologique.
  example: L'argument ontologique prétend déduire l'existence de Dieu de sa seule définition.
  plainEtymology: Vient de « ontologie », le nom de l'étude de ce qui existe.
  etymology: Dérivé d'ontologie, mot savant tiré du grec εἰμί, « être », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: εἰμί, meaning: être }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [ontologie, ontologiquement, ontique]
- headword: opaque
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui ne laisse pas passer la lumière, comme un mur ou un volet.
    2: À travers quoi la lumière ne passe pas et l'on ne voit rien.
    3: Qui arrête les rayons lumineux, par opposition à transparent.
    4: Si dense que ni la lumière ni le regard ne peuvent le pénétrer.
    5: Impénétrable à la lumière et, au figuré, à la compréhension. Un corps « translucide » brouille les formes mais laisse passer le jour ; celui-ci l'arrête.
    6: En physique, se dit d'un milieu qui ne transmet pas un rayonnement donné ; le verre, limpide dans le visible, l'est pour l'infrarouge thermique.
    7: Le latin disait la fraîcheur d'un lieu ombragé ; le français est passé de l'effet à la cause, le corps qui intercepte la lumière, puis au soupçon de dissimulation.
  childExample: Ce rideau est opaque, aucun rayon de soleil ne le traverse.
  example: Ce produit craint la lumière et doit être conservé dans un flacon opaque.
  otherSenses:
    - { minLevel: 4, text: "Dont le sens ou le fonctionnement reste impossible à saisir." }
  plainEtymology: Vient d'un mot latin qui veut dire « à l'ombre ».
  etymology: Du latin opacus, « ombragé, sombre ».
  etymons: [{ dictId: latin, headword: opacus, meaning: ombragé }]
  synonyms: [impénétrable, occultant]
  family: [opacité, opacifier]
- headword: opiniâtre
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui n'abandonne jamais, comme l'araignée qui refait sa toile chaque fois qu'on la casse.
    2: Qui continue ses efforts sans jamais se décourager.
    3: Qui est tenace dans ses résolutions, ou qui est mené sans relâche.
    4: Qui oppose aux obstacles une volonté âpre et durable, plus souvent admirée que blâmée.
    5: Tenace, en parlant d'une personne, d'un travail ou d'une lutte. « Têtu » suggère un esprit borné ; cet adjectif, une énergie soutenue.
    6: Qui ne cède pas ; la langue médicale le dit d'un symptôme, toux ou fièvre, qui persiste malgré les traitements.
    7: Formé sur « opinion » avec un suffixe péjoratif, il blâmait l'attachement aveugle à son avis ; en passant de la croyance à l'effort, il est devenu l'éloge de la ténacité.
  childExample: Grâce à un travail opiniâtre, sans jamais abandonner, Lou a appris le violon.
  example: Les assiégés opposèrent pendant onze mois une résistance opiniâtre.
  plainEtymology: Vient de « opinion », car il désignait celui qui ne veut pas changer d'avis.
  etymology: Dérivé du radical d'opinion, du latin opinio, « avis », avec le suffixe -âtre.
  etymons: [{ dictId: latin, headword: opinio, meaning: avis }]
  synonyms: [tenace, acharné, obstiné, persévérant]
  childSynonyms: [têtu]
  family: [opiniâtreté, opiniâtrement, opinion]
- headword: opinion
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce que tu penses de quelque chose, comme « ce film est le meilleur ».
    2: Avis personnel, que d'autres peuvent ne pas partager.
    3: Jugement que l'on porte sur un sujet sans pouvoir le démontrer entièrement.
    4: Manière de penser tenue pour vraie, qui doit souvent autant au milieu et aux sentiments qu'à l'examen des faits.
    5: Assentiment sans preuve suffisante. Moins ferme que la « conviction », elle est plus durable que l'« avis », donné sur un cas précis.
    6: Jugement individuel ou collectif ; la science politique le mesure par sondage, méthode à laquelle Bourdieu reproche de supposer que chacun en a un sur tout.
    7: Héritière de la doxa, que Platon place entre l'ignorance et la science, cette croyance incertaine est élevée au XVIIIe siècle, sous l'épithète de publique, au rang de tribunal.
  childExample: Pendant le débat, chaque élève donne son opinion.
  example: Un bon journaliste distingue toujours un fait établi d'une simple opinion.
  otherSenses:
    - { minLevel: 3, text: "Ce que pense la plus grande partie d'une population." }
  plainEtymology: Vient d'un mot latin qui veut dire « avis ».
  etymology: Du latin opinio, « avis, croyance », d'opinari, « croire ».
  etymons: [{ dictId: latin, headword: opinio, meaning: avis }, { dictId: latin, headword: opinari, meaning: croire }]
  synonyms: [avis, point de vue, jugement]
  family: [opiner, opiniâtre]
- headword: opprimer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Profiter de sa force pour priver les autres de liberté, comme un roi cruel.
    2: Traiter durement et injustement ceux que l'on a en son pouvoir.
    3: Soumettre une personne ou un peuple à une autorité abusive et violente.
    4: Écraser durablement les plus faibles en les privant de leurs droits et des moyens de se défendre.
    5: Accabler par abus de pouvoir. « Réprimer » frappe un acte ou une révolte, « oppresser » gêne le souffle ; ce verbe pèse sur toute une condition.
    6: Exercer une domination injuste ; la Déclaration de 1789 range parmi les droits naturels la résistance au pouvoir qui agit ainsi.
    7: Du latin « presser contre, étouffer », il a longtemps partagé ses emplois avec « oppresser », avant de se réserver l'écrasement politique et social.
  childExample: Robin des Bois veut empêcher le shérif d'opprimer les pauvres.
  example: La dictature continua d'opprimer le peuple, privé de tous ses droits.
  plainEtymology: Vient d'un mot latin qui veut dire « écraser ».
  etymology: Du latin opprimere, « écraser », de premere, « presser ».
  etymons: [{ dictId: latin, headword: opprimere, meaning: écraser }, { dictId: latin, headword: premere, meaning: presser }]
  synonyms: [tyranniser, asservir, persécuter]
  childSynonyms: [maltraiter, écraser]
  family: [oppression, oppresseur, opprimé, oppressif]
- headword: opprobre
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 6
  levels:
    1: La très grande honte de celui que tout le monde montre du doigt.
    2: Honte qui frappe une personne que tous condamnent.
    3: Déshonneur extrême, infligé publiquement.
    4: Flétrissure que la réprobation générale attache à un nom, et dont on se relève difficilement.
    5: Déshonneur public et, par métonymie, ce qui le cause. La « honte » peut rester intime ; lui est jeté du dehors, par le jugement de tous.
    6: Ignominie publique ; dans la langue biblique et la tragédie racinienne, il dit l'abaissement d'un peuple ou d'une lignée, exact envers de la gloire.
    7: Le latin unissait le reproche et l'acte qui le mérite ; le français retient la honte infligée par le groupe, voisine de ce que la sociologie nomme stigmate.
  childExample: Le chevalier qui a trahi son roi est couvert d'opprobre devant toute la cour.
  example: La faute d'un seul ne doit pas jeter l'opprobre sur toute une profession.
  plainEtymology: Vient d'un mot latin qui veut dire « honte ».
  etymology: Du latin opprobrium, « déshonneur », de probrum, « action honteuse ».
  etymons: [{ dictId: latin, headword: opprobrium, meaning: déshonneur }, { dictId: latin, headword: probrum, meaning: action honteuse }]
  synonyms: [déshonneur, ignominie, infamie, honte]
  childSynonyms: [honte]
- headword: opulence
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La très grande richesse de celui qui vit dans un palais plein d'or.
    2: Grande richesse, qui permet d'avoir bien plus que le nécessaire.
    3: Extrême abondance de biens matériels.
    4: Richesse qui déborde et se voit, dans la table, la demeure et le train de vie.
    5: Surabondance de biens et, par analogie, ampleur des formes. Elle passe de loin l'« aisance » ; le « luxe » désigne plutôt l'usage raffiné qu'on en fait.
    6: État de grande abondance ; chez Adam Smith, elle peut devenir générale et gagner les derniers rangs du peuple grâce à la division du travail.
    7: Cette grande richesse tient son nom du latin ops, à la fois ressource et puissance ; les moralistes romains, Salluste en tête, y voyaient l'origine de la corruption civique.
  childExample: Le sultan vit dans l'opulence, entouré d'or et de pierres précieuses.
  example: Quelques familles nageaient dans l'opulence tandis que le pays manquait de pain.
  plainEtymology: Vient d'un mot latin qui veut dire « richesse ».
  etymology: Du latin opulentia, « richesse », qui remonte à ops, « ressource ».
  etymons: [{ dictId: latin, headword: opulentia, meaning: richesse }, { dictId: latin, headword: ops, meaning: ressource }]
  synonyms: [richesse, abondance, fortune]
  family: [opulent]
- headword: opulent
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Très riche, comme un roi aux coffres remplis d'or.
    2: Qui possède ou montre de très grandes richesses.
    3: Qui vit dans une extrême abondance de biens, ou qui en témoigne.
    4: D'une richesse large et visible, qui donne une impression de profusion.
    5: Très riche et, par analogie, ample et généreux, comme une chevelure. « Cossu » évoque un confort solide ; ce mot, une abondance qui déborde.
    6: Riche jusqu'à la profusion ; les dégustateurs le disent d'un vin ample et mûr, les critiques d'une orchestration ou d'une palette somptueuse.
    7: Le suffixe latin marquait la plénitude, d'où « plein de ressources » ; dit des rois et des cités très riches, l'adjectif a gagné les formes du corps et de la nature.
  childExample: Ce marchand opulent possède trois palais et cent coffres d'or.
  example: Enrichi par le commerce des épices, cet opulent armateur menait un train de prince.
  otherSenses:
    - { minLevel: 4, text: "Ample et abondant, en parlant d'une chevelure, d'une végétation ou de formes." }
  plainEtymology: Vient d'un mot latin qui veut dire « riche ».
  etymology: Du latin opulentus, « riche », d'ops, « ressource ».
  etymons: [{ dictId: latin, headword: opulentus, meaning: riche }, { dictId: latin, headword: ops, meaning: ressource }]
  synonyms: [riche, fortuné, richissime]
  childSynonyms: [riche]
  family: [opulence]
  forms: [opulente]
- headword: oracle
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Chez les Grecs d'autrefois, la réponse d'un dieu à qui l'on posait une question sur l'avenir.
    2: Message qu'un dieu donnait, croyait-on, à ceux qui venaient l'interroger.
    3: Dans l'Antiquité, réponse d'une divinité consultée dans un sanctuaire.
    4: Parole divine, tenue pour infaillible mais souvent ambiguë, dont le sens n'apparaît qu'une fois accomplie.
    5: Réponse d'un dieu et, par métonymie, son interprète ou son sanctuaire. À la différence de la « prophétie », il est d'ordinaire sollicité et attaché à un lieu.
    6: En histoire des religions, réponse obtenue par une consultation rituelle ; les lamelles de Dodone montrent qu'on demandait un conseil pratique plus souvent qu'une prédiction.
    7: De la parole divine rendue à Delphes, le mot est passé à tout avis sans appel, jusqu'à nommer chez Turing une source de réponses qu'aucune machine ne calcule.
  childExample: Le roi grec se rend à Delphes pour entendre l'oracle du dieu Apollon.
  example: En fuyant Corinthe, Œdipe accomplit l'oracle rendu par la Pythie.
  otherSenses:
    - { minLevel: 3, text: "Personne ou sanctuaire par lesquels un dieu était censé répondre." }
    - { minLevel: 5, text: "Personne dont les avis sont reçus comme infaillibles." }
  plainEtymology: Vient d'un mot latin qui veut dire « parole d'un dieu ».
  etymology: Du latin oraculum, « réponse d'un dieu », d'orare, « parler, prier ».
  etymons: [{ dictId: latin, headword: oraculum, meaning: réponse d'un dieu }, { dictId: latin, headword: orare, meaning: prier }]
  synonyms: [prophétie, prédiction]
  family: [oraculaire]
- headword: orbite
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🛰️
  levels:
    1: Le chemin que suit la Lune en tournant autour de la Terre.
    2: Trajet d'une planète ou d'un satellite autour d'un astre.
    3: Courbe que décrit un corps céleste autour d'un autre sous l'effet de la gravitation.
    4: Trajectoire régulière d'un corps qui tombe sans cesse vers un astre, mais va assez vite pour ne jamais l'atteindre.
    5: Trajectoire gravitationnelle et, au figuré, zone d'influence d'une puissance. Elle désigne la courbe, alors que la « révolution » est le mouvement qui la parcourt.
    6: En mécanique céleste, trajectoire d'un corps soumis à la gravitation ; dans le problème à deux corps, c'est une conique, caractérisée notamment par son excentricité.
    7: Trace de roue en latin, le mot s'applique au chemin des astres, que l'on crut composé de cercles jusqu'à ce que Kepler, en 1609, y reconnaisse une ellipse.
  childExample: La fusée a placé le satellite en orbite autour de la Terre.
  example: Mars parcourt son orbite autour du Soleil en 687 jours.
  otherSenses:
    - { minLevel: 3, text: "Cavité du crâne dans laquelle se trouve l'œil." }
    - { minLevel: 5, text: "Sphère d'influence d'une personne ou d'un État." }
  plainEtymology: Vient d'un mot latin qui veut dire « trace laissée par une roue ».
  etymology: Du latin orbita, « ornière, course d'un astre », d'orbis, « cercle ».
  etymons: [{ dictId: latin, headword: orbita, meaning: trace de roue }, { dictId: latin, headword: orbis, meaning: cercle }]
  synonyms: [trajectoire]
  family: [orbital, orbiter, exorbitant]
- headword: orchestre
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🎻
  levels:
    1: Un groupe de musiciens qui jouent ensemble, avec des violons, des flûtes et des tambours.
    2: Ensemble de musiciens jouant de divers instruments, souvent guidés par un chef.
    3: Groupe d'instrumentistes réunis pour exécuter une œuvre musicale.
    4: Formation qui fond cordes, vents et percussions en un seul corps sonore, modèle de l'action concertée.
    5: Ensemble instrumental où plusieurs musiciens jouent d'ordinaire la même partie, à la différence de la formation de chambre ; le « chœur » en est l'équivalent vocal.
    6: En musicologie, ensemble organisé en pupitres autour des cordes ; stabilisé au XVIIIe siècle, il s'élargit avec Berlioz et Wagner jusqu'à une centaine d'exécutants.
    7: Aire où dansait le chœur du théâtre grec, le mot a désigné la place des musiciens devant la scène, puis, par métonymie, les musiciens eux-mêmes.
  childExample: Le chef lève sa baguette et tout l'orchestre se met à jouer.
  example: Elle est premier violon dans un orchestre symphonique.
  otherSenses:
    - { minLevel: 3, text: "Dans une salle de spectacle, ensemble des places du rez-de-chaussée." }
  plainEtymology: Vient d'un mot grec qui désignait l'endroit du théâtre où l'on dansait.
  etymology: Du grec ὀρχήστρα, « espace où évolue le chœur », de ὀρχέομαι, « danser ».
  etymons: [{ dictId: greek, headword: ὀρχήστρα, meaning: aire de danse }, { dictId: greek, headword: ὀρχέομαι, meaning: danser }]
  synonyms: [ensemble, formation]
  family: [orchestrer, orchestral, orchestration]
- headword: organe
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🫀
  levels:
    1: Une partie du corps qui a son travail à faire, comme le cœur ou l'œil.
    2: Partie d'un être vivant qui remplit un rôle précis.
    3: Partie d'un corps vivant, formée de plusieurs tissus, qui assure une fonction déterminée.
    4: Élément du corps défini par ce qu'il accomplit, et qui ne vit qu'en relation avec tous les autres.
    5: Partie fonctionnelle d'un vivant et, par analogie, d'une machine ou d'un État. Le « membre » se définit par sa place ; lui, par son office.
    6: En anatomie, unité fonctionnelle intermédiaire entre le tissu et l'appareil ; d'une espèce à l'autre, on le dit homologue par l'origine, analogue par la seule fonction.
    7: Aristote pense les parties du corps comme des outils de l'âme ; le même mot grec a donné « orgue » et le titre de ses traités de logique, l'Organon.
  childExample: Le cœur est l'organe qui envoie le sang dans tout le corps.
  example: Le rein est l'organe le plus souvent greffé.
  otherSenses:
    - { minLevel: 4, text: "Institution chargée d'une fonction dans un État ou une association." }
    - { minLevel: 4, text: "Journal qui exprime les idées d'un parti ou d'un groupe." }
    - { minLevel: 4, text: "Pièce d'une machine ayant un rôle particulier." }
  plainEtymology: Vient d'un mot grec qui veut dire « outil ».
  etymology: Par le latin organum, du grec ὄργανον, « instrument ».
  etymons: [{ dictId: latin, headword: organum, meaning: instrument }, { dictId: greek, headword: ὄργανον, meaning: instrument }]
  family: [organisme, organique, organiser]
- headword: organisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ton corps tout entier, avec le cœur, les poumons et tout ce qui le fait vivre.
    2: Être vivant, ou ensemble des parties qui font fonctionner son corps.
    3: Être vivant considéré comme un ensemble d'éléments qui assurent ses fonctions vitales.
    4: Tout vivant dont les parties dépendent les unes des autres et concourent à sa conservation.
    5: Individu vivant et, par analogie, corps social structuré. Contrairement au « mécanisme », il se construit, se répare et se reproduit lui-même.
    6: En biologie, système formé d'une ou de plusieurs cellules, qui régule son milieu intérieur ; colonies et symbioses rendent ses frontières difficiles à tracer.
    7: Apparu vers 1700 chez Stahl et Leibniz pour un mode d'organisation, le mot en vient à nommer le vivant, où Kant voit chaque partie à la fois fin et moyen.
  childExample: Le vaccin aide ton organisme à se défendre contre les microbes.
  example: L'amibe est un organisme constitué d'une seule cellule.
  otherSenses:
    - { minLevel: 3, text: "Service ou institution chargés d'une mission précise." }
  plainEtymology: Vient de « organe », d'un mot grec qui veut dire « outil ».
  etymology: Dérivé d'organe, qui remonte au grec ὄργανον, « instrument ».
  etymons: [{ dictId: greek, headword: ὄργανον, meaning: instrument }]
  synonyms: [corps, être vivant]
  family: [organe, organique, micro-organisme]
- headword: orgueil
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🦚
  levels:
    1: Le défaut de celui qui se croit meilleur que tous et ne dit jamais pardon.
    2: Sentiment de valoir plus que les autres.
    3: Estime excessive de soi, qui porte à se placer au-dessus d'autrui.
    4: Haute idée de sa propre valeur, qui peut soutenir dans l'épreuve mais rend incapable de plier.
    5: Sentiment exagéré de sa valeur ; en bonne part, fierté légitime. La « vanité » mendie le regard des autres, tandis qu'il prétend s'en passer.
    6: En théologie morale, amour désordonné de sa propre excellence, placé en tête des péchés capitaux et tenu pour la faute de Lucifer.
    7: Mot francique de la fierté guerrière, il a supplanté le latinisme « superbe » pour nommer l'excès d'estime de soi, et reste partagé entre morale héroïque et humilité chrétienne.
  childExample: Par orgueil, le prince refuse de reconnaître qu'il s'est trompé.
  example: Son orgueil démesuré lui interdisait de demander de l'aide à quiconque.
  otherSenses:
    - { minLevel: 3, text: "Fierté légitime, ou ce qui en est le sujet." }
  plainEtymology: Vient d'un mot des Francs qui voulait dire « fierté ».
  etymology: D'un mot francique reconstitué signifiant « fierté » ; on trouve orgoill dans la Chanson de Roland.
  synonyms: [fierté, arrogance, suffisance]
  childSynonyms: [fierté]
  family: [orgueilleux, orgueilleusement, enorgueillir]
