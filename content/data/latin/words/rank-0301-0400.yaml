- headword: levis
  rank: 301
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: levior, superlative: levissimus }
  child: Léger comme une plume.
  senses:
    - léger
    - text: peu important, facile à supporter
      quotation:
        text: Iam tempus illi fecit aerumnas leves.
        author: Sénèque
        passage: Thyeste, 305
        translation: Déjà le temps lui a rendu ses peines légères.
    - inconstant, frivole
    - agile, rapide
  etymology: Adjectif indo-européen, apparenté au grec ἐλαχύς, « petit ».
  etymons: [ἐλαχύς]
  descendants: [léger, alléger, lever, liège]
  related: [gravis, levo, levitas]

- headword: Juppiter
  rank: 302
  partOfSpeech: properNoun
  gender: masculine
  morphology: { model: consul, stem: Jov, number: singular, variants: [Jupiter] }
  child: Jupiter, le roi des dieux, qui lance la foudre.
  senses:
    - Jupiter
    - text: "ciel, plein air (sub Jove : à la belle étoile)"
      labels: [poétique]
  etymology: "D'une ancienne invocation au « Ciel père » : le premier élément répond au grec Ζεύς, le second est pater."
  etymons: [Ζεύς, pater]
  descendants: [jeudi, jovial]
  related: [Juno, deus, dies]

- headword: proelium
  rank: 303
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Un combat entre deux armées.
  senses:
    - text: combat, bataille
      quotation:
        text: Denique utrimque proelium nox diremit.
        author: Salluste
        passage: Guerre de Jugurtha, 60
        translation: Enfin, de part et d'autre, la nuit mit fin au combat.
  etymology: Origine incertaine.
  related: [pugna, bellum, certamen]

- headword: verum
  rank: 304
  partOfSpeech: conjunction
  child: Mais, pour corriger ce que l'on vient de dire.
  senses:
    - mais, mais en vérité
    - mais encore (non solum… verum etiam)
  etymology: Neutre de verus, « vrai ».
  etymons: [verus]
  related: [sed, vero, at]

- headword: tot
  rank: 305
  partOfSpeech: adjective
  principalParts: indéclinable
  child: Tellement nombreux.
  senses:
    - tant de, si nombreux
    - "autant de (tot… quot : autant… que)"
  etymology: Formé sur le thème démonstratif de tam et de talis.
  etymons: [tam, talis]
  related: [quot, totidem, totiens]

- headword: servo
  rank: 306
  partOfSpeech: verb
  morphology: { model: amo }
  child: Garder quelque chose ou quelqu'un à l'abri du danger.
  senses:
    - text: sauver, préserver
      quotation:
        text: Servasti mihi filium, sed patrem abstulisti.
        author: Sénèque
        passage: Lettres à Lucilius, 81.16
        translation: Tu as sauvé mon fils, mais tu m'as enlevé mon père.
    - conserver, garder
    - observer, respecter (une règle, sa parole)
  etymology: D'une racine indo-européenne signifiant « surveiller ».
  descendants: [conserver, observer, réserver, préserver]
  related: [conservo, salus, tueor]

- headword: inde
  rank: 307
  partOfSpeech: adverb
  child: De là, en partant de cet endroit.
  senses:
    - de là
    - ensuite, dès lors
    - pour cette raison
  etymology: Formé sur le thème du pronom is.
  etymons: [is]
  descendants: [en, souvent]
  related: [unde, deinde, ibi]

- headword: pax
  rank: 308
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: pac }
  child: La paix, quand personne ne se bat.
  senses:
    - text: paix
      quotation:
        text: Omnes considera gentes in quibus Romana pax desinit.
        author: Sénèque
        passage: De la providence, 4.14
        translation: Considère tous les peuples chez qui s'arrête la paix romaine.
    - calme, tranquillité
    - bienveillance (des dieux)
  etymology: "De la racine de pango, « fixer » : la paix est un accord conclu."
  etymons: [pango]
  descendants: [paix, pacifique, apaiser, payer]
  related: [bellum, foedus, concordia]

- headword: munus
  rank: 309
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: muner }
  child: Un cadeau que l'on offre.
  senses:
    - text: présent, cadeau
      quotation:
        text: Sed lex munera quoque accipi vetat.
        author: Pline le Jeune
        passage: Lettres, 4.9.6
        translation: Mais la loi interdit même de recevoir des cadeaux.
    - fonction, charge, devoir
    - spectacle de gladiateurs
  etymology: D'une racine indo-européenne signifiant « échanger ».
  descendants: [rémunérer, munificence, municipal, immunité]
  related: [donum, officium, communis]

- headword: diu
  rank: 310
  partOfSpeech: adverb
  morphology: { comparative: diutius, superlative: diutissime }
  child: Pendant longtemps.
  senses:
    - longtemps
    - depuis longtemps (jam diu)
  etymology: Sans doute de la famille de dies, « jour ».
  etymons: [dies]
  related: [diuturnus, semper, longe]

- headword: audeo
  rank: 311
  partOfSpeech: verb
  morphology: { model: moneo, supine: aus, isSemiDeponent: true }
  child: Avoir le courage de faire quelque chose.
  senses:
    - text: oser
      labels: [+ infinitif]
      quotation:
        text: Quorum progredi ausus est nemo.
        author: César
        passage: Guerre des Gaules, 5.43.6
        translation: Aucun d'eux n'osa s'avancer.
    - risquer, tenter
  etymology: "Dérivé de avidus, « désireux » : d'abord « avoir envie de »."
  etymons: [avidus]
  descendants: [oser, audace]
  related: [audax, audacia, conor]

- headword: gloria
  rank: 312
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La gloire, quand tout le monde vous connaît et vous admire.
  senses:
    - text: gloire, renom
      quotation:
        text: Nisi utile est quod facimus, stulta est gloria.
        author: Phèdre
        passage: Fables, 3.17.12
        translation: Si ce que nous faisons n'est pas utile, sotte en est la gloire.
    - désir de gloire, vanité
  etymology: Origine inconnue.
  descendants: [gloire, glorieux, glorifier]
  related: [fama, laus, honor]

- headword: pereo
  rank: 313
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: eo, perfect: peri/periv, supine: perit, passive: none }
  child: Mourir ou disparaître.
  senses:
    - text: périr, mourir
      quotation:
        text: Inops, potentem dum vult imitari, perit.
        author: Phèdre
        passage: Fables, 1.24.1
        translation: Le faible périt quand il veut imiter le puissant.
    - être perdu, disparaître (sert de passif à perdo)
  etymology: "De per et eo : « s'en aller tout à fait »."
  etymons: [per, eo]
  descendants: [périr, périssable, dépérir]
  related: [morior, perdo, intereo]

- headword: sive
  rank: 314
  partOfSpeech: conjunction
  child: Ou bien, quand on hésite entre deux possibilités.
  senses:
    - ou si, ou bien
    - soit… soit, soit que… soit que (sive… sive)
  etymology: De si et -ve, « ou ».
  etymons: [si]
  related: [seu, vel, aut]

- headword: vetus
  rank: 315
  partOfSpeech: adjective
  morphology: { model: vetus, stem: veter, comparative: vetustior, superlative: veterrimus }
  child: Vieux, qui existe depuis longtemps.
  senses:
    - text: vieux, ancien
      quotation:
        text: Curare debes morbum veterem, gravem, publicum.
        author: Sénèque
        passage: Lettres à Lucilius, 75.7
        translation: Tu dois soigner un mal ancien, grave, général.
    - "d'autrefois (veteres : les anciens)"
  etymology: Du nom indo-européen de l'année, celui du grec ἔτος.
  etymons: [ἔτος]
  descendants: [vieux, vétéran, vétuste]
  related: [antiquus, novus, senex]

- headword: longe
  rank: 316
  partOfSpeech: adverb
  morphology: { comparative: longius, superlative: longissime }
  child: Loin, à une grande distance.
  senses:
    - loin, au loin
    - de beaucoup, de loin (avec un superlatif)
    - longuement
  etymology: Adverbe de longus.
  etymons: [longus]
  descendants: [loin, lointain, éloigner]
  related: [procul, prope, late]

- headword: minus
  rank: 317
  partOfSpeech: adverb
  child: Moins, en plus petite quantité.
  senses:
    - moins
    - pas assez, guère
    - "ne… pas (si minus : sinon)"
  etymology: Neutre de minor, comparatif de parvus.
  etymons: [parvus]
  descendants: [moins, minuscule]
  related: [magis, plus, parum]

- headword: lego
  rank: 318
  partOfSpeech: verb
  morphology: { model: lego, perfect: leg, supine: lect }
  child: Lire ce qui est écrit.
  senses:
    - text: lire
      quotation:
        text: Malo te legas quam epistulam meam.
        author: Sénèque
        passage: Lettres à Lucilius, 24.21
        translation: J'aime mieux que tu te lises toi-même plutôt que ma lettre.
    - choisir, élire
    - cueillir, ramasser
  etymology: D'une racine signifiant « rassembler », celle du grec λέγω.
  etymons: [λέγω]
  descendants: [lire, lecture, leçon, légende]
  related: [scribo, eligo, colligo]

- headword: existimo
  rank: 319
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: amo }
  child: Penser quelque chose après avoir réfléchi.
  senses:
    - text: estimer, juger, penser
      quotation:
        text: Semper futurum aliquid quod te offendat existima.
        author: Sénèque
        passage: De la colère, 2.31.5
        translation: Pense qu'il y aura toujours quelque chose pour te heurter.
    - apprécier, avoir une opinion sur
  etymology: De ex et aestimo, « évaluer ».
  etymons: [ex, aestimo]
  related: [puto, arbitror, judico]

- headword: crimen
  rank: 320
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: corpus, stem: crimin }
  child: Ce que l'on reproche à quelqu'un devant un juge.
  senses:
    - text: accusation, grief
      quotation:
        text: Hos iuxta falso damnati crimine mortis.
        author: Virgile
        passage: Énéide, 6.430
        translation: Près d'eux sont ceux qu'une fausse accusation a fait condamner à mort.
    - faute, crime
  etymology: Sans doute de la racine de cerno, « trier, décider ».
  etymons: [cerno]
  descendants: [crime, criminel, incriminer]
  related: [accuso, culpa, scelus]

- headword: ingens
  rank: 321
  partOfSpeech: adjective
  morphology: { model: ingens, stem: ingent, comparative: ingentior }
  child: Énorme, vraiment très grand.
  senses:
    - text: immense, énorme
      quotation:
        text: At illum ingens cura atque laetitia simul occupavere.
        author: Salluste
        passage: Conjuration de Catilina, 46
        translation: Mais un immense souci et une immense joie s'emparèrent de lui à la fois.
    - puissant, considérable
  etymology: Origine discutée.
  related: [magnus, immensus, vastus]

- headword: morior
  rank: 322
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: capio, supine: mortu, forms: { supine: '-' } }
  child: Mourir, cesser de vivre.
  senses:
    - text: mourir
      quotation:
        text: In freto viximus, moriamur in portu.
        author: Sénèque
        passage: Lettres à Lucilius, 19.2
        translation: Nous avons vécu en pleine mer, mourons au port.
    - s'éteindre, finir (en parlant de choses)
  etymology: De la racine indo-européenne de la mort, celle de mors.
  etymons: [mors]
  descendants: [mourir, moribond, mortuaire]
  related: [mors, pereo, nascor]

- headword: laudo
  rank: 323
  partOfSpeech: verb
  morphology: { model: amo }
  child: Féliciter quelqu'un, dire du bien de lui.
  senses:
    - text: louer, féliciter, approuver
      quotation:
        text: Laudat Africanum Panaetius, quod fuerit abstinens.
        author: Cicéron
        passage: Des devoirs, 2.76
        translation: Panétius loue l'Africain d'avoir été désintéressé.
    - prononcer l'éloge funèbre de
    - citer (un auteur, un témoin)
  etymology: De laus, « éloge ».
  etymons: [laus]
  descendants: [louer, louange, laudatif]
  related: [laus, probo, reprehendo]

- headword: honestus
  rank: 324
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus, comparative: honestior, superlative: honestissimus }
  child: Qui se conduit bien et mérite le respect.
  senses:
    - honorable, estimé
    - text: honnête, moralement beau
      quotation:
        text: Rerum honestarum pretium in ipsis est.
        author: Sénèque
        passage: Des bienfaits, 4.1.3
        translation: La récompense des actions honnêtes est en elles-mêmes.
    - text: bien moral (honestum)
      labels: [au neutre]
  etymology: De honos, forme ancienne de honor.
  etymons: [honor]
  descendants: [honnête, honnêteté]
  related: [honor, turpis, honestas]

- headword: rogo
  rank: 325
  partOfSpeech: verb
  morphology: { model: amo }
  child: Demander quelque chose à quelqu'un.
  senses:
    - text: demander, prier
      labels: [+ ut et le subjonctif]
      quotation:
        text: Rogare coepit ne se domino proderet.
        author: Phèdre
        passage: Fables, appendix.22.2
        translation: Il se mit à lui demander de ne pas le livrer à son maître.
    - interroger, questionner
    - proposer (une loi au peuple)
  etymology: "Sans doute de la racine de rego : « se tourner vers, s'adresser à »."
  etymons: [rego]
  descendants: [interroger, abroger, déroger, arrogant]
  related: [peto, oro, interrogo]

- headword: potius
  rank: 326
  partOfSpeech: adverb
  morphology: { superlative: potissimum }
  child: Plutôt, pour dire ce que l'on préfère.
  senses:
    - plutôt, de préférence
    - plutôt que (potius quam)
  etymology: Neutre du comparatif potior, « préférable », tiré de potis, « capable ».
  etymons: [potis]
  related: [magis, malo, immo]

- headword: fatum
  rank: 327
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: "Le destin : ce qui doit arriver, quoi que l'on fasse."
  senses:
    - text: destin, fatalité
      quotation:
        text: Desine fata deum flecti sperare precando.
        author: Sénèque
        passage: Lettres à Lucilius, 77.12
        translation: Cesse d'espérer fléchir par tes prières les destins fixés par les dieux.
    - mort, heure fatale
    - oracle, prédiction
  etymology: "Participe du verbe fari, « parler » : ce qui a été dit."
  descendants: [fatal, fée, fatidique]
  related: [fortuna, sors, fama]

- headword: denique
  rank: 328
  partOfSpeech: adverb
  child: Enfin, pour terminer.
  senses:
    - enfin, à la fin
    - bref, en un mot
  etymology: Formé sur de, avec la particule -que.
  etymons: [de]
  related: [tandem, postremo, demum]

- headword: alienus
  rank: 329
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus, superlative: alienissimus, comparative: alienior }
  child: Qui appartient à quelqu'un d'autre.
  senses:
    - text: d'autrui, étranger
      quotation:
        text: Amittit merito proprium qui alienum adpetit.
        author: Phèdre
        passage: Fables, 1.4.1
        translation: Il perd à bon droit son bien, celui qui convoite le bien d'autrui.
    - contraire, hostile, déplacé
    - dette (aes alienum)
  etymology: De alius, « autre ».
  etymons: [alius]
  descendants: [aliéner, aliénation]
  related: [alius, proprius, suus]

- headword: jaceo
  rank: 330
  partOfSpeech: verb
  morphology: { model: moneo, perfect: jacu, supine: jacit, passive: none }
  child: Être couché, étendu par terre.
  senses:
    - text: être étendu, être couché
      quotation:
        text: Asinus iacentem vidit in prato lyram.
        author: Phèdre
        passage: Fables, appendix.12.1
        translation: Un âne vit une lyre qui gisait dans un pré.
    - être abattu, être mort
    - être situé, s'étendre
  etymology: "Verbe d'état répondant à jacio, « jeter » : « être jeté à terre »."
  etymons: [jacio]
  descendants: [gésir, gîte, gisement, adjacent]
  related: [jacio, sto, sedeo]

- headword: quantus
  rank: 331
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus }
  child: Le mot pour demander si une chose est grande ou petite.
  senses:
    - text: combien grand, quel
      quotation:
        text: Quanto res sit in periculo cognoscunt.
        author: César
        passage: Guerre des Gaules, 6.39.1
        translation: Ils apprennent combien grand est le danger.
    - aussi grand que (tantus… quantus)
  etymology: De quam, « combien ».
  etymons: [quam]
  descendants: [quantité, quant, quantique]
  related: [tantus, quantum, qualis]

- headword: maneo
  rank: 332
  partOfSpeech: verb
  morphology: { model: moneo, perfect: mans, supine: mans, passive: impersonal }
  child: Rester là où l'on est.
  senses:
    - text: rester, demeurer
      quotation:
        text: Obtestatur ut in fide maneant.
        author: César
        passage: Guerre des Gaules, 7.4.5
        translation: Il les conjure de rester fidèles.
    - durer, subsister
    - text: attendre, être réservé à
      labels: [+ accusatif]
  etymology: D'une racine signifiant « rester », celle du grec μένω.
  etymons: [μένω]
  descendants: [maison, manoir, permanent]
  related: [permaneo, moror, abeo]

- headword: defendo
  rank: 333
  partOfSpeech: verb
  morphology: { model: lego, perfect: defend, supine: defens }
  child: Protéger quelqu'un contre une attaque.
  senses:
    - text: défendre, protéger
      quotation:
        text: Summo studio illius praeclara acta defendo.
        author: Cicéron
        passage: Philippiques, 1.17
        translation: Je défends avec la plus grande ardeur ses actes admirables.
    - repousser, écarter
    - soutenir (une thèse)
  etymology: De de et d'un ancien verbe -fendo, « frapper », que l'on retrouve dans offendo.
  etymons: [de, offendo]
  descendants: [défendre, défense, défenseur]
  related: [tueor, servo, accuso]

- headword: rapio
  rank: 334
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: capio, perfect: rapu, supine: rapt }
  child: Attraper très vite et emporter.
  senses:
    - text: emporter, entraîner
      quotation:
        text: Corpora nostra rapiuntur fluminum more.
        author: Sénèque
        passage: Lettres à Lucilius, 58.22
        translation: Nos corps sont emportés à la manière des fleuves.
    - enlever, ravir, piller
    - saisir vivement
  etymology: D'une racine signifiant « arracher ».
  descendants: [ravir, rapide, rapace, rapt]
  related: [eripio, aufero, praeda]

- headword: similis
  rank: 335
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: similior, superlative: simillimus }
  child: Qui ressemble à un autre.
  senses:
    - text: semblable, pareil
      labels: [+ génitif ou datif]
      quotation:
        text: His rebus fugae similem profectionem effecit.
        author: César
        passage: Guerre des Gaules, 6.7.8
        translation: Par ces moyens, il rendit son départ semblable à une fuite.
    - vraisemblable (veri similis)
  etymology: De la racine signifiant « un, même », celle du grec ὁμαλός.
  etymons: [ὁμαλός]
  descendants: [similaire, sembler, similitude, assimiler]
  related: [par, simul, dissimilis]

- headword: trado
  rank: 336
  partOfSpeech: verb
  morphology: { model: lego, perfect: tradid, supine: tradit }
  child: Mettre une chose dans les mains de quelqu'un.
  senses:
    - remettre, confier
    - text: livrer
      quotation:
        text: Qua re impetrata arma tradere iussi faciunt.
        author: César
        passage: Guerre des Gaules, 3.21.3
        translation: Cela obtenu, ils reçoivent l'ordre de livrer leurs armes, et obéissent.
    - transmettre, raconter, enseigner
  etymology: De trans, « au-delà », et do, « donner ».
  etymons: [trans, do]
  descendants: [tradition, trahir, traître]
  related: [do, prodo, reddo]

- headword: addo
  rank: 337
  partOfSpeech: verb
  morphology: { model: lego, perfect: addid, supine: addit }
  child: Mettre quelque chose en plus.
  senses:
    - text: ajouter, joindre
      quotation:
        text: Addidisti ad extremum etiam indoctum fuisse.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 1.26
        translation: Tu as ajouté pour finir qu'il était même ignorant.
    - donner, inspirer (du courage)
  etymology: "De ad et do : « placer auprès »."
  etymons: [ad, do]
  descendants: [addition, additionner, additif]
  related: [adicio, augeo, detraho]

- headword: salus
  rank: 338
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: salut, number: singular }
  child: Le fait d'être en vie et en bonne santé.
  senses:
    - text: salut, sauvegarde
      quotation:
        text: Studia mihi nostra saluti fuerunt.
        author: Sénèque
        passage: Lettres à Lucilius, 78.3
        translation: Nos études ont été mon salut.
    - santé
    - "salutation (salutem dicere : saluer)"
  etymology: De la même racine que salvus, « sain et sauf ».
  etymons: [salvus]
  descendants: [salut, saluer, salutaire, salubre]
  related: [salvus, servo, saluto]

- headword: haud
  rank: 339
  partOfSpeech: adverb
  morphology: { variants: [haut] }
  child: Pas du tout.
  senses:
    - ne… pas, pas du tout (surtout devant un adjectif ou un adverbe)
    - peut-être (haud scio an)
  etymology: Origine incertaine.
  related: [non, nec]

- headword: ferrum
  rank: 340
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, number: singular }
  child: Le fer, un métal gris et très dur.
  senses:
    - fer
    - text: épée, arme
      quotation:
        text: Ferro rumpenda per hostis est via.
        author: Virgile
        passage: Énéide, 10.372
        translation: Il faut s'ouvrir par l'épée un chemin à travers les ennemis.
  etymology: Origine incertaine, sans doute un emprunt.
  descendants: [fer, ferraille, ferroviaire]
  related: [gladius, aes, ferreus]

- headword: dominus
  rank: 341
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Le maître de la maison.
  senses:
    - text: maître, propriétaire
      quotation:
        text: Haec significat fabula Dominum videre plurimum in rebus suis.
        author: Phèdre
        passage: Fables, 2.8.27
        translation: Cette fable montre que le maître voit le plus clair dans ses propres affaires.
    - souverain, tyran
    - text: Seigneur
      labels: [latin chrétien]
  etymology: De domus, « maison ».
  etymons: [domus]
  descendants: [dominer, domaine, dimanche]
  related: [domina, domus, servus]

- headword: ob
  rank: 342
  partOfSpeech: preposition
  child: À cause de.
  senses:
    - text: "à cause de, pour (quam ob rem : c'est pourquoi)"
      labels: [+ accusatif]
    - text: devant
      labels: [+ accusatif]
    - text: en échange de
      labels: [+ accusatif]
  etymology: Préposition indo-européenne, apparentée au grec ἐπί.
  etymons: [ἐπί]
  related: [propter, causa, obvius]

- headword: absum
  rank: 343
  partOfSpeech: verb
  morphology: { model: sum, perfect: afu, supine: ab, variants: [absens, absentem, absentis, absenti, absente, absentes] }
  child: Ne pas être là.
  senses:
    - être absent, manquer
    - text: être éloigné, être distant
      labels: [+ ab et l'ablatif]
      quotation:
        text: Neque animus neque corpus a vobis aberit.
        author: Salluste
        passage: Conjuration de Catilina, 20
        translation: Ni mon âme ni mon corps ne seront loin de vous.
  etymology: De ab, « loin de », et sum, « être ».
  etymons: [ab, sum]
  descendants: [absent, absence]
  related: [adsum, desum, sum]

- headword: flumen
  rank: 344
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: flumin }
  child: Un fleuve, dont l'eau coule jusqu'à la mer.
  senses:
    - text: fleuve, rivière
      quotation:
        text: In eo flumine pons erat.
        author: César
        passage: Guerre des Gaules, 2.5.6
        translation: Sur cette rivière, il y avait un pont.
    - courant, flot
  etymology: De fluo, « couler ».
  etymons: [fluo]
  related: [amnis, fluvius, ripa]

- headword: turpis
  rank: 345
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: fortis, comparative: turpior, superlative: turpissimus }
  child: Si vilain que l'on en a honte.
  senses:
    - text: honteux, déshonorant
      quotation:
        text: Nulla servitus turpior est quam voluntaria.
        author: Sénèque
        passage: Lettres à Lucilius, 47.17
        translation: Aucune servitude n'est plus honteuse que la servitude volontaire.
    - laid, difforme
  etymology: Origine incertaine.
  descendants: [turpitude]
  related: [honestus, pulcher, pudor]

- headword: littera
  rank: 346
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une lettre de l'alphabet.
  senses:
    - lettre (de l'alphabet)
    - text: missive, message
      labels: [au pluriel]
      quotation:
        text: Fabius finitimarum civitatum animos litteris nuntiisque temptabat.
        author: César
        passage: Guerre civile, 1.40.1
        translation: Fabius sondait par des lettres et des messagers les dispositions des cités voisines.
    - text: littérature, culture
      labels: [au pluriel]
  etymology: Origine incertaine.
  descendants: [lettre, littérature, littéral, illettré]
  related: [epistula, scribo, liber#2]

- headword: traho
  rank: 347
  partOfSpeech: verb
  morphology: { model: lego, perfect: trax, supine: tract }
  child: Tirer quelque chose derrière soi.
  senses:
    - text: tirer, traîner
      quotation:
        text: Hos cava contento retia fune trahunt.
        author: Ovide
        passage: L'Art d'aimer, 1.764
        translation: Ceux-là, des filets creux les tirent au bout d'une corde tendue.
    - attirer, entraîner
    - prolonger, faire durer
  etymology: Origine incertaine.
  descendants: [traire, tracteur, traîner, attraction]
  related: [duco, detraho, rapio]

- headword: cunctus
  rank: 348
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Tout entier, ou tous ensemble.
  senses:
    - tout entier, tout
    - text: tous, tous ensemble
      labels: [au pluriel]
      quotation:
        text: Mecum inquit mea sunt cuncta.
        author: Phèdre
        passage: Fables, 4.22.14
        translation: Tous mes biens, dit-il, sont avec moi.
  etymology: Origine incertaine.
  related: [omnis, totus, universus]

- headword: quasi
  rank: 349
  partOfSpeech: conjunction
  child: Comme si c'était vrai.
  senses:
    - text: comme si
      labels: [+ subjonctif]
    - text: pour ainsi dire, presque
      labels: [adverbe]
  etymology: De quam et si.
  etymons: [quam, si]
  descendants: [quasi, quasiment]
  related: [tamquam, velut, paene]

- headword: unda
  rank: 350
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une vague, de l'eau qui bouge.
  senses:
    - text: onde, flot, vague
      quotation:
        text: Spumea semifero sub pectore murmurat unda.
        author: Virgile
        passage: Énéide, 10.212
        translation: L'onde écumante murmure sous sa poitrine à demi bestiale.
    - text: eau, mer
      labels: [poétique]
  etymology: Sans doute de la racine indo-européenne de l'eau, celle du grec ὕδωρ.
  etymons: [ὕδωρ]
  descendants: [onde, onduler, inonder, abonder]
  related: [aqua, fluctus, mare]

- headword: usus
  rank: 351
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: manus }
  child: Le fait de se servir de quelque chose.
  senses:
    - text: usage, emploi
      quotation:
        text: Simplicis illius verbi usus amissus est.
        author: Sénèque
        passage: Lettres à Lucilius, 58.3
        translation: L'usage de ce verbe simple s'est perdu.
    - pratique, expérience
    - "utilité, besoin (usui esse : être utile)"
  etymology: De utor, « se servir de ».
  etymons: [utor]
  descendants: [usage, usuel, us]
  related: [utor, utilitas, consuetudo]

- headword: tamquam
  rank: 352
  partOfSpeech: adverb
  morphology: { variants: [tanquam] }
  child: Comme, pour comparer deux choses.
  senses:
    - comme, pour ainsi dire
    - text: comme si
      labels: [+ subjonctif]
  etymology: De tam et quam.
  etymons: [tam, quam]
  related: [quasi, velut, sicut]

- headword: premo
  rank: 353
  partOfSpeech: verb
  morphology: { model: lego, perfect: press, supine: press }
  child: Appuyer fort sur quelque chose.
  senses:
    - presser, serrer
    - text: accabler, écraser
      quotation:
        text: Fortuna fortes metuit, ignavos premit.
        author: Sénèque
        passage: Médée, 159
        translation: La fortune craint les braves, elle accable les lâches.
    - serrer de près, poursuivre
    - contenir, cacher
  etymology: D'une racine signifiant « presser », sans correspondant sûr.
  descendants: [presser, pression, imprimer, empreinte]
  related: [opprimo, urgeo, cogo]

- headword: umquam
  rank: 354
  partOfSpeech: adverb
  morphology: { variants: [unquam] }
  child: Un jour, une seule fois dans la vie.
  senses:
    - text: un jour, jamais
      labels: ['dans une phrase négative, interrogative ou conditionnelle']
  etymology: Formé sur le thème du relatif, avec la particule quam.
  etymons: [quam]
  descendants: [onques]
  related: [numquam, aliquando, semper]

- headword: muto
  rank: 355
  partOfSpeech: verb
  morphology: { model: amo }
  child: Changer, rendre différent.
  senses:
    - text: changer, modifier
      quotation:
        text: Animum debes mutare, non caelum.
        author: Sénèque
        passage: Lettres à Lucilius, 28.1
        translation: C'est d'âme que tu dois changer, non de climat.
    - échanger
    - déplacer
  etymology: D'une racine indo-européenne signifiant « échanger ».
  descendants: [muer, mutation, permuter, immuable]
  related: [verto, mutuus, converto]

- headword: laus
  rank: 356
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: laud }
  child: Un compliment pour ce que l'on a bien fait.
  senses:
    - louange, éloge
    - text: mérite, gloire
      quotation:
        text: Servis imperare moderate laus est.
        author: Sénèque
        passage: De la clémence, 1.18.1
        translation: C'est un mérite de commander à ses esclaves avec modération.
  etymology: Origine incertaine.
  descendants: [louange, laudatif]
  related: [laudo, gloria, fama]

- headword: facile
  rank: 357
  partOfSpeech: adverb
  morphology: { comparative: facilius, superlative: facillime }
  child: Facilement, sans effort.
  senses:
    - facilement, aisément
    - sans conteste
    - volontiers
  etymology: Neutre de facilis employé comme adverbe.
  etymons: [facilis]
  related: [facilis, vix, aegre]

- headword: cedo
  rank: 358
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: cess, supine: cess, passive: impersonal }
  child: Reculer et laisser la place à un autre.
  senses:
    - text: céder, le céder à
      labels: [+ datif]
      quotation:
        text: Cedant arma togae.
        author: Cicéron
        passage: Des devoirs, 1.77
        translation: Que les armes le cèdent à la toge.
    - se retirer, s'en aller
    - échoir, tourner (bien ou mal)
  etymology: Origine incertaine.
  descendants: [céder, cesser, succéder, procéder]
  related: [accedo, concedo, discedo]

- headword: vultus
  rank: 359
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus, variants: [voltus, voltum, voltu] }
  child: Le visage, où l'on voit si quelqu'un est gai ou triste.
  senses:
    - text: visage, expression
      quotation:
        text: Et tacito vultu scire futura licet.
        author: Ovide
        passage: Amours, 1.11.18
        translation: Même sur un visage muet, on peut lire ce qui va arriver.
    - air, apparence
  etymology: Origine incertaine.
  related: [facies, os, frons]

- headword: verus
  rank: 360
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: verior, superlative: verissimus }
  child: Vrai, qui n'est pas inventé.
  senses:
    - text: vrai, véritable
      quotation:
        text: Ad veras potius te converte divitias.
        author: Sénèque
        passage: Lettres à Lucilius, 110.18
        translation: Tourne-toi plutôt vers les vraies richesses.
    - sincère, juste
    - text: vérité (verum)
      labels: [au neutre]
  etymology: Mot hérité, apparenté à l'allemand wahr, « vrai ».
  descendants: [vrai, vérité, vérifier, verdict]
  related: [falsus, veritas, vero]

- headword: oppidum
  rank: 361
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Une ville protégée par des remparts.
  senses:
    - text: place forte, ville fortifiée
      quotation:
        text: Ita re infecta in oppidum reverterunt.
        author: César
        passage: Guerre des Gaules, 7.82.3
        translation: Ainsi, sans avoir réussi, ils rentrèrent dans la place forte.
    - ville (autre que Rome)
  etymology: Origine incertaine.
  descendants: [oppidum]
  related: [urbs, murus, castellum]

- headword: vix
  rank: 362
  partOfSpeech: adverb
  child: À peine, tout juste.
  senses:
    - à peine, tout juste
    - avec peine, difficilement
  etymology: Origine incertaine.
  related: [aegre, paene, facile]

- headword: accedo
  rank: 363
  partOfSpeech: verb
  morphology: { model: lego, perfect: access, supine: access, passive: impersonal }
  child: Venir plus près.
  senses:
    - text: s'approcher, aller vers
      labels: [+ ad et l'accusatif]
      quotation:
        text: Accessit alter aeque defectus pilis.
        author: Phèdre
        passage: Fables, 5.6.2
        translation: Un autre s'approcha, tout aussi dépourvu de cheveux.
    - "s'ajouter (accedit quod : à cela s'ajoute que)"
  etymology: De ad et cedo, « aller ».
  etymons: [ad, cedo]
  descendants: [accéder, accès, accessoire]
  related: [adeo#1, discedo, cedo]

- headword: humanus
  rank: 364
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: humanior, superlative: humanissimus }
  child: Qui concerne les êtres humains.
  senses:
    - text: humain
      quotation:
        text: Sapientia perfectum bonum est mentis humanae.
        author: Sénèque
        passage: Lettres à Lucilius, 89.4
        translation: La sagesse est le bien parfait de l'esprit humain.
    - bienveillant, aimable
    - cultivé, civilisé
  etymology: De la famille de homo, « être humain ».
  etymons: [homo]
  descendants: [humain, humanité, humanisme]
  related: [homo, divinus, humanitas]

- headword: ventus
  rank: 365
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Le vent, l'air qui souffle.
  senses:
    - text: vent
      quotation:
        text: Prosequitur surgens a puppi ventus euntes.
        author: Virgile
        passage: Énéide, 5.777
        translation: Un vent qui se lève en poupe accompagne leur course.
    - souffle (de la fortune, de la faveur)
  etymology: De la racine indo-européenne « souffler », comme l'anglais wind.
  descendants: [vent, ventilateur, éventail]
  related: [aura, tempestas, velum]

- headword: amicitia
  rank: 366
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Ce qui unit deux amis.
  senses:
    - text: amitié
      quotation:
        text: Consortium rerum omnium inter nos facit amicitia.
        author: Sénèque
        passage: Lettres à Lucilius, 48.2
        translation: L'amitié met tout en commun entre nous.
    - alliance (entre peuples)
  etymology: De amicus, « ami ».
  etymons: [amicus]
  descendants: [amitié]
  related: [amicus, amor, societas]

- headword: clarus
  rank: 367
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: clarior, superlative: clarissimus }
  child: Qui brille, ou que tout le monde connaît.
  senses:
    - text: célèbre, illustre
      quotation:
        text: Studia te tua clarum et nobilem efficient.
        author: Sénèque
        passage: Lettres à Lucilius, 21.2
        translation: Tes études te rendront célèbre et renommé.
    - clair, brillant, sonore
    - évident
  etymology: "Sans doute de la racine de clamo, « crier » : d'abord dit de la voix."
  etymons: [clamo]
  descendants: [clair, clarté, éclairer, déclarer]
  related: [nobilis, obscurus, praeclarus]

- headword: oratio
  rank: 368
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: oration }
  child: Un discours prononcé devant des gens.
  senses:
    - text: discours
      quotation:
        text: Hac oratione habita discedit Ambiorix.
        author: César
        passage: Guerre des Gaules, 5.27.11
        translation: Après avoir tenu ce discours, Ambiorix se retire.
    - langage, parole
    - style, prose
  etymology: De oro, « parler, plaider ».
  etymons: [oro]
  descendants: [oraison, oratoire]
  related: [orator, oro, sermo]

- headword: nosco
  rank: 369
  partOfSpeech: verb
  morphology: { model: lego, perfect: nov, supine: not }
  child: Apprendre à connaître.
  senses:
    - apprendre à connaître, reconnaître
    - text: connaître, savoir
      labels: [au parfait]
      quotation:
        text: Non avaritia, non crudelitas modum novit.
        author: Sénèque
        passage: Lettres à Lucilius, 95.30
        translation: Ni l'avidité ni la cruauté ne connaissent de mesure.
  etymology: De l'ancien gnosco, apparenté au grec γιγνώσκω.
  etymons: [γιγνώσκω]
  descendants: [notion, notoire, notice]
  related: [cognosco, notus, nobilis]

- headword: cupio
  rank: 370
  partOfSpeech: verb
  morphology: { model: capio, perfect: cupiv/cupi, supine: cupit }
  child: Avoir très envie de quelque chose.
  senses:
    - text: désirer, souhaiter
      quotation:
        text: Vide quam cupiant diu vivere.
        author: Sénèque
        passage: De la brièveté de la vie, 11.1
        translation: Vois comme ils désirent vivre longtemps.
    - text: vouloir du bien à
      labels: [+ datif]
  etymology: D'une racine indo-européenne exprimant une vive agitation.
  descendants: [cupide, convoiter]
  related: [cupiditas, opto, volo]

- headword: sumo
  rank: 371
  partOfSpeech: verb
  morphology: { model: lego, perfect: sumps, supine: sumpt }
  child: Prendre une chose pour s'en servir.
  senses:
    - text: prendre, se saisir de
      quotation:
        text: Aliquid temporis tui sume etiam tibi.
        author: Sénèque
        passage: De la brièveté de la vie, 18.1
        translation: Prends aussi pour toi un peu de ton temps.
    - choisir, adopter
    - entreprendre, s'attribuer
  etymology: De sub et emo, au sens ancien de « prendre ».
  etymons: [sub, emo]
  descendants: [assumer, résumer, consumer, présumer]
  related: [capio, consumo, sumptus]

- headword: mons
  rank: 372
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: mont }
  child: Une montagne, très haute.
  senses:
    - text: montagne, mont
      quotation:
        text: Ter pater exstructos disiecit fulmine montis.
        author: Virgile
        passage: Géorgiques, 1.283
        translation: Trois fois le Père, de sa foudre, renversa les montagnes entassées.
    - masse énorme, rocher
  etymology: D'une racine signifiant « faire saillie », celle de emineo.
  etymons: [emineo]
  descendants: [mont, montagne, monter]
  related: [collis, vallis, jugum]

- headword: multi
  rank: 373
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus, number: plural }
  child: Beaucoup de gens.
  senses:
    - text: beaucoup de gens, bien des gens
      quotation:
        text: Successus ad perniciem multos devocat.
        author: Phèdre
        passage: Fables, 3.5.1
        translation: Le succès entraîne bien des gens à leur perte.
    - la foule, le grand nombre
  etymology: Masculin pluriel de multus employé comme nom.
  etymons: [multus]
  descendants: [multitude]
  related: [multus, pauci, plerique]

- headword: adhuc
  rank: 374
  partOfSpeech: adverb
  child: Jusqu'à maintenant.
  senses:
    - jusqu'ici, jusqu'à présent
    - encore, toujours
  etymology: De ad, « jusqu'à », et huc, « ici ».
  etymons: [ad, huc]
  related: [nondum, etiam, jam]

- headword: eo
  homograph: 2
  rank: 375
  partOfSpeech: adverb
  child: Là-bas, à l'endroit où l'on va.
  senses:
    - text: là, y
      labels: [avec mouvement]
    - "à ce point (eo… ut : au point que)"
    - pour cette raison (eo… quod)
    - d'autant (devant un comparatif)
  etymology: Forme figée du pronom is.
  etymons: [is]
  related: [ibi, inde, quo]

- headword: tunc
  rank: 376
  partOfSpeech: adverb
  child: Alors, à ce moment-là.
  senses:
    - alors, à ce moment-là
  etymology: De tum et de la particule démonstrative -ce.
  etymons: [tum]
  related: [tum, nunc]

- headword: doceo
  rank: 377
  partOfSpeech: verb
  morphology: { model: moneo, perfect: docu, supine: doct }
  child: Apprendre quelque chose à quelqu'un.
  senses:
    - text: enseigner, instruire
      labels: [+ deux accusatifs]
      quotation:
        text: Morborum quoque te causas et signa docebo.
        author: Virgile
        passage: Géorgiques, 3.440
        translation: Je t'enseignerai aussi les causes et les signes des maladies.
    - informer, montrer
  etymology: "De la racine de decet : « faire accepter »."
  etymons: [decet]
  descendants: [docteur, docile, document, doctrine]
  related: [disco, doctus, magister]

- headword: primum
  rank: 378
  partOfSpeech: adverb
  child: D'abord, avant tout le reste.
  senses:
    - d'abord, premièrement
    - pour la première fois
    - dès que (ubi primum, cum primum)
    - le plus tôt possible (quam primum)
  etymology: Neutre de primus employé comme adverbe.
  etymons: [primus]
  related: [primus, deinde, prius]

- headword: respondeo
  rank: 379
  partOfSpeech: verb
  morphology: { model: moneo, perfect: respond, supine: respons }
  child: Répondre à une question.
  senses:
    - text: répondre
      quotation:
        text: Cicero ad haec unum modo respondit.
        author: César
        passage: Guerre des Gaules, 5.41.7
        translation: À cela, Cicéron ne répondit qu'une chose.
    - text: correspondre à, être à la hauteur de
      labels: [+ datif]
  etymology: De re-, « en retour », et spondeo, « promettre ».
  etymons: [spondeo]
  descendants: [répondre, réponse, responsable, correspondre]
  related: [rogo, interrogo, responsum]

- headword: carmen
  rank: 380
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: carmin }
  child: Un poème ou une chanson.
  senses:
    - text: poème, chant
      quotation:
        text: Carmina vel caelo possunt deducere lunam.
        author: Virgile
        passage: Bucoliques, 8.69
        translation: Les chants peuvent même faire descendre la lune du ciel.
    - formule magique, incantation
    - oracle, formule rituelle
  etymology: De la racine de cano, « chanter ».
  etymons: [cano]
  descendants: [charme, charmer]
  related: [cano, poeta, versus]

- headword: libertas
  rank: 381
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: libertat }
  child: "La liberté : pouvoir choisir sa vie, sans avoir de maître."
  senses:
    - text: liberté
      quotation:
        text: Quam dulcis sit libertas, breviter proloquar.
        author: Phèdre
        passage: Fables, 3.7.1
        translation: Je dirai en peu de mots combien la liberté est douce.
    - indépendance (d'un peuple)
    - franchise, franc-parler
  etymology: De liber, « libre ».
  etymons: [liber]
  descendants: [liberté, libertaire]
  related: [liber, libero, servitus]

- headword: verto
  rank: 382
  partOfSpeech: verb
  morphology: { model: lego, perfect: vert/vort, supine: vers/vors }
  child: Tourner quelque chose d'un autre côté.
  senses:
    - text: "tourner, retourner (terga vertere : prendre la fuite)"
      quotation:
        text: Quocumque me verti, argumenta senectutis meae video.
        author: Sénèque
        passage: Lettres à Lucilius, 12.1
        translation: De quelque côté que je me tourne, je vois des preuves de ma vieillesse.
    - changer, transformer
    - traduire
    - renverser
  etymology: D'une racine indo-européenne signifiant « tourner ».
  descendants: [version, convertir, vertige, inverse]
  related: [converto, versor, muto]

- headword: paucus
  rank: 383
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: paucior, superlative: paucissimus }
  child: En petit nombre.
  senses:
    - text: peu de, peu nombreux
      labels: [surtout au pluriel]
      quotation:
        text: Micipsa paucis post diebus moritur.
        author: Salluste
        passage: Guerre de Jugurtha, 11
        translation: Micipsa meurt peu de jours après.
    - text: quelques mots (pauca)
      labels: [au neutre pluriel]
  etymology: D'une racine signifiant « peu », celle de pauper.
  etymons: [pauper]
  descendants: [peu]
  related: [pauci, multus, parvus]

- headword: usque
  rank: 384
  partOfSpeech: adverb
  child: Sans s'arrêter, jusqu'au bout.
  senses:
    - "jusque (usque ad : jusqu'à)"
    - depuis (usque ab)
    - sans interruption, toujours
  etymology: Formé avec la particule -que ; le premier élément est discuté.
  descendants: [jusque]
  related: [ad, donec, semper]

- headword: sol
  rank: 385
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: sol }
  child: Le soleil, qui nous éclaire et nous réchauffe.
  senses:
    - text: soleil
      quotation:
        text: Solem quis dicere falsum audeat.
        author: Virgile
        passage: Géorgiques, 1.463
        translation: Qui oserait dire que le soleil est trompeur ?
    - text: jour, journée
      labels: [poétique]
    - Soleil (le dieu)
  etymology: Nom indo-européen du soleil, comme le grec ἥλιος.
  etymons: [ἥλιος]
  descendants: [soleil, solaire, parasol, solstice]
  related: [luna, lux, sidus]

- headword: uxor
  rank: 386
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: uxor }
  child: La femme avec qui un homme est marié.
  senses:
    - text: épouse, femme
      quotation:
        text: Sic vives cum patre, sic cum uxore.
        author: Sénèque
        passage: Lettres à Lucilius, 94.5
        translation: Voici comment tu vivras avec ton père, et comment avec ta femme.
  etymology: Origine incertaine.
  related: [maritus, conjux, mulier]

- headword: certe
  rank: 387
  partOfSpeech: adverb
  morphology: { comparative: certius, superlative: certissime }
  child: C'est sûr, sans aucun doute.
  senses:
    - certainement, sûrement
    - du moins, en tout cas
  etymology: Adverbe de certus.
  etymons: [certus]
  descendants: [certes]
  related: [certus, profecto, sane]

- headword: durus
  rank: 388
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: durior, superlative: durissimus }
  child: Dur comme la pierre.
  senses:
    - text: dur, ferme
      quotation:
        text: Dura tamen molli saxa cavantur aqua.
        author: Ovide
        passage: L'Art d'aimer, 1.476
        translation: Pourtant, les durs rochers sont creusés par l'eau molle.
    - rude, endurant
    - sévère, insensible
    - pénible
  etymology: Origine incertaine.
  descendants: [dur, durcir, endurer]
  related: [mollis, asper, duro]

- headword: pervenio
  rank: 389
  partOfSpeech: verb
  morphology: { model: audio, perfect: perven, supine: pervent, passive: impersonal }
  child: Arriver jusqu'au bout du chemin.
  senses:
    - text: parvenir, arriver
      quotation:
        text: Inde cum omnibus copiis ad Caesarem pervenit.
        author: César
        passage: Guerre des Gaules, 7.62.10
        translation: De là, il parvint auprès de César avec toutes ses troupes.
    - échoir, revenir à
  etymology: De per, « jusqu'au bout », et venio, « venir ».
  etymons: [per, venio]
  descendants: [parvenir, parvenu]
  related: [venio, advenio, proficiscor]

- headword: acies
  rank: 390
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: dies, forms: { genitive plural: '-', dative plural: '-', ablative plural: '-' } }
  child: Des soldats rangés en ligne pour la bataille.
  senses:
    - ligne de bataille, armée rangée
    - text: bataille, combat
      quotation:
        text: Gubernatorem in tempestate, in acie militem intellegas.
        author: Sénèque
        passage: De la providence, 4.5
        translation: On reconnaît le pilote dans la tempête, le soldat dans la bataille.
    - pointe, tranchant
    - regard perçant
  etymology: De la racine ac-, « pointu », celle de acer.
  etymons: [acer]
  descendants: [acier]
  related: [agmen, proelium, acer]

- headword: solus
  rank: 391
  partOfSpeech: adjective
  morphology: { model: solus, stem: sol }
  child: Tout seul, sans personne d'autre.
  senses:
    - text: seul, unique
      quotation:
        text: Sic totam praedam sola improbitas abstulit.
        author: Phèdre
        passage: Fables, 1.5.11
        translation: Ainsi la malhonnêteté emporta seule tout le butin.
    - solitaire, désert
  etymology: Origine incertaine.
  descendants: [seul, solitude, solo, solitaire]
  related: [solum, unus, solitudo]

- headword: nolo
  rank: 392
  partOfSpeech: verb
  morphology: { model: nolo, perfect: nolu }
  child: Ne pas vouloir.
  senses:
    - text: ne pas vouloir, refuser
      quotation:
        text: Regnare nolo, liber ut non sim mihi.
        author: Phèdre
        passage: Fables, 3.7.27
        translation: Je ne veux pas être roi au prix de ma liberté.
    - text: "ne… pas (noli, nolite : pour interdire)"
      labels: [+ infinitif]
  etymology: De la négation ne et volo, « vouloir ».
  etymons: [volo]
  related: [volo, malo, recuso]

- headword: auctoritas
  rank: 393
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: auctoritat }
  child: Ce qui fait que l'on écoute et respecte quelqu'un.
  senses:
    - text: autorité, prestige, influence
      quotation:
        text: Apex est autem senectutis auctoritas.
        author: Cicéron
        passage: De la vieillesse, 61
        translation: Or le couronnement de la vieillesse, c'est l'autorité.
    - avis, décision (du sénat)
    - garantie
  etymology: De auctor, « garant ».
  etymons: [auctor]
  descendants: [autorité, autoritaire]
  related: [auctor, potestas, dignitas]

- headword: ostendo
  rank: 394
  partOfSpeech: verb
  morphology: { model: lego, perfect: ostend, supine: ostent }
  child: Montrer quelque chose à quelqu'un.
  senses:
    - text: montrer, présenter
      quotation:
        text: Ovesque segregatas ostendit procul.
        author: Phèdre
        passage: Fables, 3.15.3
        translation: Et il lui montre au loin les brebis mises à l'écart.
    - exposer, faire savoir
  etymology: "De obs-, forme de ob, et tendo : « tendre devant »."
  etymons: [ob, tendo]
  descendants: [ostensible, ostentation]
  related: [monstro, tendo, doceo]

- headword: ceterus
  rank: 395
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus }
  child: Tous les autres, ceux qui restent.
  senses:
    - text: tous les autres, restant
      labels: [surtout au pluriel]
      quotation:
        text: Cetera vitia impellunt animos, ira praecipitat.
        author: Sénèque
        passage: De la colère, 3.1.3
        translation: Les autres vices poussent les âmes, la colère les précipite.
    - text: "le reste (et cetera : et le reste)"
      labels: [au neutre pluriel]
  etymology: Formé avec le suffixe d'opposition de alter, sur un thème démonstratif.
  etymons: [alter]
  related: [reliquus, alius, ceterum]

- headword: praesidium
  rank: 396
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Ce qui protège contre un danger.
  senses:
    - protection, secours
    - text: garnison, escorte, poste
      quotation:
        text: Consul se cum praesidio descensurum esse dixit.
        author: Cicéron
        passage: Philippiques, 8.6
        translation: Le consul a dit qu'il descendrait avec une escorte.
  etymology: De praesideo, « siéger devant, protéger ».
  etymons: [praesideo]
  descendants: [présidium]
  related: [auxilium, custos, defendo]

- headword: constituo
  rank: 397
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: constitu, supine: constitut }
  child: Décider ce que l'on va faire.
  senses:
    - décider, fixer
    - text: établir, placer
      quotation:
        text: Caesar in Belgis omnium legionum hiberna constituit.
        author: César
        passage: Guerre des Gaules, 4.38.4
        translation: César établit chez les Belges les quartiers d'hiver de toutes les légions.
    - organiser, fonder
  etymology: De cum et statuo, « dresser ».
  etymons: [cum#1, statuo]
  descendants: [constituer, constitution]
  related: [statuo, instituo, decerno]

- headword: communis
  rank: 398
  partOfSpeech: adjective
  morphology: { model: fortis }
  child: Que l'on partage avec les autres.
  senses:
    - text: commun, partagé
      quotation:
        text: Habent quaedam praecepta communia pauper et dives.
        author: Sénèque
        passage: Lettres à Lucilius, 94.22
        translation: Le pauvre et le riche ont certains préceptes en commun.
    - général, ordinaire
    - affable, accessible
  etymology: "De cum et de la racine de munus : « qui partage les charges »."
  etymons: [cum#1, munus]
  descendants: [commun, commune, communiquer, communauté]
  related: [publicus, proprius, munus]

- headword: quicumque
  rank: 399
  partOfSpeech: pronoun
  morphology: { model: qui, suffix: cumque }
  child: N'importe quelle personne qui fait quelque chose.
  senses:
    - quiconque, quel… que
    - n'importe quel
  etymology: De qui et de la particule généralisante -cumque.
  etymons: [qui]
  descendants: [quiconque]
  related: [quisquis, qui, quisque]

- headword: gratus
  rank: 400
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: gratior, superlative: gratissimus }
  child: Qui fait plaisir, ou qui sait dire merci.
  senses:
    - text: agréable, bienvenu, cher
      quotation:
        text: Non enim omnibus Sullae causa grata.
        author: Cicéron
        passage: Philippiques, 5.43
        translation: Car la cause de Sylla n'était pas agréable à tous.
    - reconnaissant
  etymology: D'une racine indo-européenne signifiant « louer, célébrer ».
  descendants: [gré, gratitude, agréable, gratifier]
  related: [gratia, ingratus, jucundus]
