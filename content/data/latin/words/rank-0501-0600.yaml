- headword: agmen
  rank: 501
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: corpus, stem: agmin }
  child: Une longue file de soldats en marche.
  senses:
    - text: armée en marche, colonne
      quotation:
        text: Certum agminis locum tenebant barbari sagittarii.
        author: Cicéron
        passage: Philippiques, 5.18
        translation: Les archers barbares occupaient une place déterminée dans la colonne.
    - troupe, file
    - arrière-garde (novissimum agmen)
  etymology: De ago, « pousser devant soi ».
  etymons: [ago]
  related: [ago, acies, exercitus]

- headword: miror
  rank: 502
  partOfSpeech: verb
  morphology: { model: amo }
  child: Ouvrir de grands yeux devant une chose étonnante.
  senses:
    - text: s'étonner, être surpris
      quotation:
        text: Non est quod mireris, Lucili carissime.
        author: Sénèque
        passage: Lettres à Lucilius, 53.7
        translation: Il n'y a pas de quoi t'étonner, très cher Lucilius.
    - admirer
  etymology: De mirus, « étonnant ».
  etymons: [mirus]
  descendants: [admirer, miroir, miracle, mirage]
  related: [mirus, admiror, miraculum]

- headword: praetor
  rank: 503
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: consul, stem: praetor }
  child: Un chef romain chargé de la justice.
  senses:
    - préteur (magistrat chargé de la justice)
    - text: gouverneur (d'une province)
      quotation:
        text: In reliquas provincias praetores mittuntur.
        author: César
        passage: Guerre civile, 1.6.6
        translation: On envoie des préteurs gouverner les autres provinces.
    - général (chez les peuples étrangers)
  etymology: "Traditionnellement expliqué par prae et eo : « celui qui marche en tête »."
  etymons: [prae, eo]
  descendants: [préteur, prétoire, prétorien]
  related: [consul, magistratus, provincia]

- headword: super
  rank: 504
  partOfSpeech: preposition
  child: Au-dessus de.
  senses:
    - text: sur, au-dessus de
      labels: [+ accusatif ou ablatif]
    - text: au sujet de
      labels: [+ ablatif]
    - text: en plus de, au-delà de
      labels: [+ accusatif]
    - text: par-dessus, en outre
      labels: [adverbe]
  etymology: Préposition indo-européenne, comme le grec ὑπέρ.
  etymons: [ὑπέρ]
  descendants: [sur, super, souverain]
  related: [sub, supra, superus]

- headword: quare
  rank: 505
  partOfSpeech: adverb
  child: Pourquoi, pour quelle raison.
  senses:
    - pourquoi, pour quelle raison
    - text: c'est pourquoi
      labels: [en tête de phrase]
  etymology: "De qua re, ablatif de qui et de res : « par quelle chose »."
  etymons: [qui, res]
  descendants: [car]
  related: [cur, itaque, ideo]

- headword: exspecto
  rank: 506
  partOfSpeech: verb
  morphology: { model: amo, variants: [expecto] }
  child: Attendre quelqu'un ou quelque chose.
  senses:
    - text: attendre
      quotation:
        text: Utique secunda expecto, malis paratus sum.
        author: Sénèque
        passage: Lettres à Lucilius, 88.17
        translation: J'attends, bien sûr, le succès, mais je suis prêt aux malheurs.
    - espérer, redouter
  etymology: "De ex et specto : « regarder au loin »."
  etymons: [ex, specto]
  descendants: [expectative]
  related: [specto, spero, maneo]

- headword: rursus
  rank: 507
  partOfSpeech: adverb
  morphology: { variants: [rursum] }
  child: Encore une fois.
  senses:
    - de nouveau, encore
    - en revanche, inversement
    - en arrière
  etymology: Contraction de revorsus, « retourné », de la famille de verto.
  etymons: [verto]
  related: [iterum, retro]

- headword: prior
  rank: 508
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: melior }
  child: Celui des deux qui passe en premier.
  senses:
    - text: premier (de deux), précédent
      quotation:
        text: Scurra degrunnit prior Movetque plausus et clamores suscitat.
        author: Phèdre
        passage: Fables, 5.5.27
        translation: Le bouffon grogne le premier, déclenche les applaudissements et soulève les acclamations.
    - supérieur, préférable
    - text: ancêtres (priores)
      labels: [au pluriel]
  etymology: Comparatif d'un ancien adverbe signifiant « devant », dont primus est le superlatif.
  etymons: [primus]
  descendants: [priorité, prieur, prioritaire]
  related: [primus, prius, posterus]

- headword: exigo
  rank: 509
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: exeg, supine: exact }
  child: Réclamer très fort ce que l'on veut.
  senses:
    - text: exiger, réclamer
      quotation:
        text: Saepe enim talia exempla necessitas exigit.
        author: Sénèque
        passage: Lettres à Lucilius, 77.10
        translation: Car souvent la nécessité exige de tels exemples.
    - chasser, faire sortir
    - achever, passer (le temps)
    - peser, examiner
  etymology: "De ex et ago : « pousser dehors »."
  etymons: [ex, ago]
  descendants: [exiger, exact, exigence]
  related: [ago, postulo, posco]

- headword: opto
  rank: 510
  partOfSpeech: verb
  morphology: { model: amo }
  child: Souhaiter qu'une chose arrive.
  senses:
    - text: souhaiter, désirer
      quotation:
        text: Alienum est omne, quicquid optando evenit.
        author: Sénèque
        passage: Lettres à Lucilius, 8.9
        translation: Tout ce qui nous arrive à force de le souhaiter nous reste étranger.
    - choisir
  etymology: Fréquentatif d'un ancien verbe signifiant « choisir ».
  descendants: [opter, option, adopter, optatif]
  related: [cupio, volo, votum]

- headword: aspicio
  rank: 511
  partOfSpeech: verb
  morphology: { model: capio, perfect: aspex, supine: aspect, variants: [adspicio] }
  child: Tourner les yeux vers quelque chose.
  senses:
    - text: regarder, apercevoir
      quotation:
        text: Illuc eundum est, ubi ista propius aspicias.
        author: Sénèque
        passage: Lettres à Lucilius, 93.9
        translation: Il faut aller là où tu pourras regarder cela de plus près.
    - examiner, considérer
  etymology: De ad et de l'ancien verbe specio, « regarder ».
  etymons: [ad]
  descendants: [aspect]
  related: [specto, respicio, video]

- headword: Gallia
  rank: 512
  partOfSpeech: properNoun
  gender: feminine
  morphology: { model: rosa, number: singular }
  child: La Gaule, le pays des Gaulois.
  senses:
    - text: Gaule
      quotation:
        text: Gallia est omnis divisa in partes tres.
        author: César
        passage: Guerre des Gaules, 1.1.1
        translation: La Gaule, dans son ensemble, est divisée en trois parties.
  etymology: De Galli, nom latin des Gaulois.
  descendants: [gallicisme, gallican]
  related: [Italia, Germania, provincia]

- headword: summus
  rank: 513
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Le plus haut de tous.
  senses:
    - "le plus haut, le sommet de (summus mons : le sommet du mont)"
    - text: suprême, très grand, extrême
      quotation:
        text: Summum ius summa iniuria.
        author: Cicéron
        passage: Des devoirs, 1.33
        translation: Droit extrême, extrême injustice.
  etymology: Superlatif formé sur le radical de super.
  etymons: [super]
  descendants: [sommet, summum, sommité]
  related: [superus, summa, imus]

- headword: impono
  rank: 514
  partOfSpeech: verb
  morphology: { model: lego, perfect: imposu, supine: imposit }
  child: Poser une chose sur une autre.
  senses:
    - text: placer sur, poser sur
      labels: [+ datif]
      quotation:
        text: Mucius ignibus manum inposuit.
        author: Sénèque
        passage: Lettres à Lucilius, 24.5
        translation: Mucius posa sa main sur le feu.
    - imposer, infliger
    - text: tromper, en imposer à
      labels: [+ datif]
  etymology: De in, « sur », et pono, « poser ».
  etymons: [in, pono]
  descendants: [imposer, impôt, imposteur]
  related: [pono, compono, onus]

- headword: timor
  rank: 515
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: timor }
  child: La peur.
  senses:
    - text: peur, crainte
      quotation:
        text: Cautio illum decet, timor non decet.
        author: Sénèque
        passage: Lettres à Lucilius, 85.26
        translation: La prudence lui convient, la peur ne lui convient pas.
    - objet de crainte
  etymology: De timeo, « craindre ».
  etymons: [timeo]
  descendants: [timoré]
  related: [timeo, metus, terror]

- headword: misceo
  rank: 516
  partOfSpeech: verb
  morphology: { model: moneo, perfect: miscu, supine: mixt }
  child: Mélanger plusieurs choses ensemble.
  senses:
    - text: mêler, mélanger
      quotation:
        text: Non potest amor cum timore misceri.
        author: Sénèque
        passage: Lettres à Lucilius, 47.18
        translation: L'amour ne peut se mêler à la crainte.
    - troubler, bouleverser
  etymology: Verbe indo-européen, apparenté au grec μείγνυμι.
  etymons: [μείγνυμι]
  descendants: [mêler, mixte, mélange, mixture]
  related: [jungo, confundo, turbo]

- headword: queror
  rank: 517
  partOfSpeech: verb
  morphology: { model: lego, supine: quest }
  child: Dire que l'on n'est pas content.
  senses:
    - text: se plaindre, déplorer
      quotation:
        text: Haec in contione questus ex provincia fugit.
        author: César
        passage: Guerre civile, 1.30.5
        translation: Après s'être plaint de cela devant l'assemblée, il s'enfuit de la province.
    - text: gémir (en parlant d'un oiseau, d'un instrument)
      labels: [poétique]
  etymology: Origine incertaine.
  descendants: [querelle]
  related: [querela, gemo, doleo]

- headword: tertius
  rank: 518
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Le troisième, juste après le deuxième.
  senses:
    - text: troisième
      quotation:
        text: Tertium est genus eorum, qui uri appellantur.
        author: César
        passage: Guerre des Gaules, 6.28.1
        translation: La troisième espèce est celle des animaux que l'on appelle aurochs.
  etymology: Ordinal de tres, « trois ».
  etymons: [tres]
  descendants: [tiers, tertiaire, tiercé]
  related: [tres, secundus, quartus]

- headword: classis
  rank: 519
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: class }
  child: Tous les bateaux de guerre d'un pays.
  senses:
    - text: flotte
      quotation:
        text: Erat Miseni classemque imperio praesens regebat.
        author: Pline le Jeune
        passage: Lettres, 6.16.4
        translation: Il était à Misène et commandait la flotte en personne.
    - classe (de citoyens), division
  etymology: "Peut-être apparenté au verbe calare, « appeler » : d'abord l'appel des citoyens sous les armes."
  descendants: [classe, classique, classer]
  related: [navis, portus, ordo]

- headword: spero
  rank: 520
  partOfSpeech: verb
  morphology: { model: amo }
  child: Croire qu'une bonne chose va arriver.
  senses:
    - text: espérer, compter sur
      quotation:
        text: Qui nil potest sperare, desperet nihil.
        author: Sénèque
        passage: Médée, 163
        translation: Que celui qui ne peut rien espérer ne désespère de rien.
    - s'attendre à
  etymology: De spes, « espoir ».
  etymons: [spes]
  descendants: [espérer, espoir, désespérer]
  related: [spes, despero, exspecto]

- headword: praeter
  rank: 521
  partOfSpeech: preposition
  child: Sauf, comme dans « tous sauf un ».
  senses:
    - text: sauf, excepté
      labels: [+ accusatif]
    - text: le long de, devant
      labels: [+ accusatif]
    - text: "au-delà de, contre (praeter spem : contre toute attente)"
      labels: [+ accusatif]
    - text: outre, en plus de
      labels: [+ accusatif]
  etymology: De prae, « devant », avec le suffixe de inter.
  etymons: [prae, inter]
  descendants: [prétérit, prétérition]
  related: [praeterea, nisi, extra]

- headword: noceo
  rank: 522
  partOfSpeech: verb
  morphology: { model: moneo, perfect: nocu, supine: nocit, passive: impersonal }
  child: Faire du mal à quelqu'un.
  senses:
    - text: nuire, faire du tort
      labels: [+ datif]
      quotation:
        text: Nefas nocere vel malo fratri puta.
        author: Sénèque
        passage: Thyeste, 219
        translation: Considère qu'il est sacrilège de nuire à un frère, même mauvais.
    - "être coupable (nocens : coupable)"
  etymology: De la racine de nex, « mort violente ».
  etymons: [nex]
  descendants: [nuire, nocif, innocent, nuisible]
  related: [prosum, laedo, innocens]

- headword: multitudo
  rank: 523
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: multitudin }
  child: Un très grand nombre de gens ou de choses.
  senses:
    - text: multitude, grand nombre
      quotation:
        text: Distringit librorum multitudo.
        author: Sénèque
        passage: Lettres à Lucilius, 2.3
        translation: Le grand nombre des livres disperse l'esprit.
    - foule, masse du peuple
  etymology: De multus, « nombreux ».
  etymons: [multus]
  descendants: [multitude]
  related: [multus, turba, numerus]

- headword: varius
  rank: 524
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: De plusieurs couleurs ou de plusieurs sortes.
  senses:
    - text: varié, divers
      quotation:
        text: Ecce undique me varius clamor circumsonat.
        author: Sénèque
        passage: Lettres à Lucilius, 56.1
        translation: Voici que de tous côtés des cris variés résonnent autour de moi.
    - bigarré, tacheté
    - changeant, inconstant
  etymology: Origine incertaine.
  descendants: [varié, variété, variable, vair]
  related: [diversus, vario, idem]

- headword: voluntas
  rank: 525
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: voluntat }
  child: Ce que l'on veut vraiment faire.
  senses:
    - text: volonté, intention
      quotation:
        text: Et amicum et inimicum voluntas facit.
        author: Sénèque
        passage: Des bienfaits, 6.9.2
        translation: C'est l'intention qui fait l'ami comme l'ennemi.
    - consentement, bon vouloir
    - sympathie, bienveillance
  etymology: De volo, « vouloir ».
  etymons: [volo]
  descendants: [volonté, volontaire, volontiers]
  related: [volo, consilium, invitus]

- headword: gaudeo
  rank: 526
  partOfSpeech: verb
  morphology: { model: moneo, supine: gavis, isSemiDeponent: true }
  child: Être très content.
  senses:
    - text: se réjouir, être joyeux
      quotation:
        text: Aliud igitur esse censet gaudere, aliud non dolere.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 2.9
        translation: Il estime donc qu'une chose est de se réjouir, une autre de ne pas souffrir.
    - text: aimer, prendre plaisir à
      labels: [+ ablatif]
  etymology: Apparenté au grec γηθέω, « se réjouir ».
  etymons: [γηθέω]
  descendants: [jouir, réjouir]
  related: [gaudium, laetus, doleo]

- headword: consto
  rank: 527
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: amo, perfect: constit, passive: none, supine: constat }
  child: Être bien solide et bien sûr.
  senses:
    - text: "être établi, être certain (constat : c'est un fait que)"
      quotation:
        text: Constat autem codicillos istos Aciliani manu scriptos.
        author: Pline le Jeune
        passage: Lettres, 2.16.2
        translation: Or il est établi que ce codicille a été écrit de la main d'Acilianus.
    - text: se composer de
      labels: [+ ex et l'ablatif]
    - coûter
    - rester ferme, être d'accord avec soi-même
  etymology: De cum et sto, « se tenir debout ».
  etymons: [cum#1, sto]
  descendants: [coûter, constant, constater]
  related: [sto, consisto, constantia]

- headword: procul
  rank: 528
  partOfSpeech: adverb
  child: Loin d'ici.
  senses:
    - loin, au loin
    - de loin, à distance
    - text: loin de
      labels: [+ ablatif]
  etymology: Formé sur pro, « en avant ».
  etymons: [pro]
  related: [longe, prope]

- headword: qualis
  rank: 529
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: fortis }
  child: Le mot pour demander comment est une chose.
  senses:
    - quel, de quelle sorte
    - text: tel que (talis… qualis)
      quotation:
        text: Talis hominibus fuit oratio qualis vita.
        author: Sénèque
        passage: Lettres à Lucilius, 114.1
        translation: Le langage des hommes a été tel qu'était leur vie.
  etymology: Formé sur le thème de quis.
  etymons: [quis]
  descendants: [quel, qualité, qualifier]
  related: [talis, quantus, quis]

- headword: tandem
  rank: 530
  partOfSpeech: adverb
  child: Enfin, après avoir longtemps attendu.
  senses:
    - enfin, à la fin
    - text: donc (pour presser une question)
      quotation:
        text: Quo usque tandem abutere, Catilina, patientia nostra?
        author: Cicéron
        passage: Catilinaires, 1.1
        translation: Jusques à quand donc, Catilina, abuseras-tu de notre patience ?
  etymology: De tam et de la particule -dem.
  etymons: [tam]
  descendants: [tandem]
  related: [denique, demum, postremo]

- headword: accido
  rank: 531
  partOfSpeech: verb
  morphology: { model: lego, perfect: accid, passive: none }
  child: Arriver tout à coup, sans qu'on s'y attende.
  senses:
    - text: arriver, survenir
      quotation:
        text: Sane quidem, sed ne accidat, providebo.
        author: Cicéron
        passage: Tusculanes, 1.78
        translation: Assurément, mais je veillerai à ce que cela n'arrive pas.
    - tomber sur, parvenir à
  etymology: De ad et cado, « tomber ».
  etymons: [ad, cado]
  descendants: [accident, accidentel]
  related: [evenio, contingo, cado]

- headword: majores
  rank: 532
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: major, number: plural }
  child: Les gens de la famille qui ont vécu il y a longtemps.
  senses:
    - text: ancêtres, aïeux
      quotation:
        text: Sic instituere maiores, posteri imitantur.
        author: Tacite
        passage: La Germanie, 32.3
        translation: Ainsi l'ont établi les ancêtres, et leurs descendants les imitent.
    - aînés (majores natu)
  etymology: "Pluriel de major, comparatif de magnus : « les plus âgés »."
  etymons: [magnus]
  descendants: [majeur, maire]
  related: [mos, posterus, avus]

- headword: secundus
  rank: 533
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: secundior, superlative: secundissimus }
  child: Le deuxième, juste après le premier.
  senses:
    - deuxième, second
    - text: "favorable, heureux (res secundae : la prospérité)"
      quotation:
        text: Durate, et vosmet rebus servate secundis.
        author: Virgile
        passage: Énéide, 1.207
        translation: Tenez bon, et gardez-vous pour les jours heureux.
  etymology: "Ancien participe de sequor : « qui suit »."
  etymons: [sequor]
  descendants: [second, seconde, secondaire]
  related: [primus, tertius, adversus#1]

- headword: statim
  rank: 534
  partOfSpeech: adverb
  child: Tout de suite, sans attendre.
  senses:
    - aussitôt, sur-le-champ
    - de pied ferme (sens ancien)
  etymology: "De sto : « sur place »."
  etymons: [sto]
  related: [protinus, mox, subito]

- headword: latus
  rank: 535
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: later }
  child: Le côté du corps, sous le bras.
  senses:
    - côté, flanc
    - text: aile, flanc d'une armée
      quotation:
        text: Deinde utrimque ex lateribus ceteros aggreditur.
        author: Salluste
        passage: Conjuration de Catilina, 60
        translation: Ensuite il attaque les autres sur les deux flancs.
    - text: poumons, souffle (de l'orateur)
      labels: [au pluriel]
  etymology: Origine incertaine.
  descendants: [latéral, équilatéral, quadrilatère]
  related: [tergum, frons, cornu]

- headword: contingo
  rank: 536
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: contig, supine: contact }
  child: Arriver à toucher quelque chose.
  senses:
    - toucher, atteindre
    - text: arriver, échoir (surtout en bonne part)
      labels: [+ datif]
      quotation:
        text: Quod quidem nobis non saepe contingit.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 3.10
        translation: Et cela ne nous arrive pas souvent.
    - concerner, être voisin de
  etymology: De cum et tango, « toucher ».
  etymons: [cum#1, tango]
  descendants: [contact, contigu, contingent]
  related: [tango, accido, evenio]

- headword: numen
  rank: 537
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: corpus, stem: numin }
  child: La puissance d'un dieu.
  senses:
    - puissance divine, volonté divine
    - text: divinité, dieu
      quotation:
        text: Credibile est illi numen inesse loco.
        author: Ovide
        passage: Amours, 3.1.2
        translation: On peut croire qu'une divinité habite ce lieu.
  etymology: De l'ancien verbe nuo, « faire un signe de tête ».
  related: [deus, divinus, fatum]

- headword: umbra
  rank: 538
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: L'ombre, là où le soleil ne passe pas.
  senses:
    - text: ombre, ombrage
      quotation:
        text: Sed nox atra caput tristi circumvolat umbra.
        author: Virgile
        passage: Énéide, 6.866
        translation: Mais une nuit noire vole autour de sa tête, avec son ombre sinistre.
    - fantôme, âme d'un mort
    - apparence, semblant
  etymology: Origine incertaine.
  descendants: [ombre, ombrelle, pénombre, sombre]
  related: [lux, tenebrae, nox]

- headword: species
  rank: 539
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: dies, forms: { genitive plural: '-', dative plural: '-', ablative plural: '-' } }
  child: L'air qu'a une chose quand on la regarde.
  senses:
    - aspect, apparence
    - beauté, éclat
    - prétexte, faux-semblant
    - text: espèce, sorte
      quotation:
        text: Ceterum multae eius species sunt.
        author: Sénèque
        passage: Lettres à Lucilius, 66.7
        translation: Du reste, il en existe de nombreuses espèces.
  etymology: De l'ancien verbe specio, « regarder », dont vient specto.
  etymons: [specto]
  descendants: [espèce, spécial, épice, spécifique]
  related: [forma, facies, genus]

- headword: exeo
  rank: 540
  partOfSpeech: verb
  morphology: { model: eo, perfect: exi/exiv, supine: exit, passive: impersonal }
  child: Sortir, aller dehors.
  senses:
    - text: sortir, partir
      quotation:
        text: Exire ex urbe iubet consul hostem.
        author: Cicéron
        passage: Catilinaires, 1.13
        translation: Le consul ordonne à un ennemi de sortir de la ville.
    - se terminer, expirer
    - se répandre, devenir public
  etymology: De ex, « hors de », et eo, « aller ».
  etymons: [ex, eo]
  descendants: [issue, issu]
  related: [exitus, abeo, ineo]

- headword: sensus
  rank: 541
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: manus }
  child: Ce qui permet de voir, d'entendre ou de sentir.
  senses:
    - text: sens, sensation
      quotation:
        text: Non enim servit, sed imperat sensibus.
        author: Sénèque
        passage: Lettres à Lucilius, 66.32
        translation: Car la raison n'est pas l'esclave des sens, elle leur commande.
    - sentiment, manière de voir
    - signification, idée
  etymology: De sentio, « sentir ».
  etymons: [sentio]
  descendants: [sens, sensible, sensation]
  related: [sentio, mens, sententia]

- headword: careo
  rank: 542
  partOfSpeech: verb
  morphology: { model: moneo, perfect: caru, supine: carit, passive: impersonal }
  child: Ne pas avoir quelque chose.
  senses:
    - text: manquer de, être privé de
      labels: [+ ablatif]
      quotation:
        text: Sed quaedam anima carent, ut saxa.
        author: Sénèque
        passage: Lettres à Lucilius, 58.10
        translation: Mais certains êtres sont privés d'âme, comme les pierres.
    - text: se passer de, être exempt de
      labels: [+ ablatif]
  etymology: Verbe italique, d'origine incertaine.
  descendants: [carence]
  related: [egeo, desum, vaco]

- headword: felix
  rank: 543
  partOfSpeech: adjective
  morphology: { model: ingens, stem: felic, comparative: felicior, superlative: felicissimus }
  child: Heureux, qui a de la chance.
  senses:
    - text: heureux, chanceux
      quotation:
        text: Felix, qui potuit rerum cognoscere causas.
        author: Virgile
        passage: Géorgiques, 2.490
        translation: Heureux celui qui a pu connaître les causes des choses.
    - favorable, de bon augure
    - fécond, fertile
  etymology: D'abord « fécond », de la racine signifiant « allaiter », celle de femina.
  etymons: [femina]
  descendants: [féliciter, félicité]
  related: [infelix, beatus, felicitas]

- headword: vestis
  rank: 544
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: vest }
  child: Un vêtement, pour s'habiller.
  senses:
    - text: vêtement, habit
      quotation:
        text: Crediderim nymphas hac ego veste tegi.
        author: Ovide
        passage: L'Art d'aimer, 3.178
        translation: Je croirais volontiers que les nymphes se couvrent de ce vêtement.
    - étoffe, tapis, couverture
  etymology: De la racine indo-européenne « vêtir », celle du grec ἐσθής.
  etymons: [ἐσθής]
  descendants: [veste, vêtement, vestiaire]
  related: [toga, tunica, nudus]

- headword: Venus
  rank: 545
  partOfSpeech: properNoun
  gender: feminine
  morphology: { model: consul, stem: Vener, number: singular }
  child: Vénus, la déesse de l'amour et de la beauté.
  senses:
    - Vénus
    - amour, désir
    - charme, grâce
  etymology: Ancien nom commun signifiant « désir, charme », de la famille de veneror.
  etymons: [veneror]
  descendants: [vendredi, vénérer]
  related: [amor, dea, Juppiter]

- headword: opus
  homograph: 2
  rank: 546
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  principalParts: indéclinable
  child: Ce dont on a besoin.
  senses:
    - text: "besoin, nécessité (opus est : il faut, on a besoin de)"
      labels: [+ ablatif]
      quotation:
        text: Non opus est legione nec equestribus turmis.
        author: Sénèque
        passage: Des bienfaits, 7.3.2
        translation: Il n'est besoin ni d'une légion ni d'escadrons de cavalerie.
  etymology: Emploi figé de opus, « travail ».
  etymons: [opus]
  related: [opus, necesse, oportet]

- headword: somnus
  rank: 547
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Le sommeil, quand on dort.
  senses:
    - text: sommeil, somme
      quotation:
        text: Brevissimo somno utor.
        author: Sénèque
        passage: Lettres à Lucilius, 83.6
        translation: Je me contente d'un très court sommeil.
    - inaction, paresse
    - Sommeil (le dieu)
  etymology: Nom indo-européen du sommeil, comme le grec ὕπνος.
  etymons: [ὕπνος]
  descendants: [sommeil, somnambule, insomnie, somnoler]
  related: [dormio, somnium, quies]

- headword: multum
  rank: 548
  partOfSpeech: adverb
  morphology: { comparative: plus, superlative: plurimum }
  child: Beaucoup.
  senses:
    - beaucoup, très
    - souvent
  etymology: Neutre de multus employé comme adverbe.
  etymons: [multus]
  descendants: [moult]
  related: [multo, plus, parum]

- headword: dea
  rank: 549
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa, forms: { dative plural: deabus/deis, ablative plural: deabus/deis } }
  child: Une déesse, comme Junon ou Minerve.
  senses:
    - text: déesse
      quotation:
        text: Aurea barbarica stat dea facta manu.
        author: Ovide
        passage: Héroïdes, 12.70
        translation: La déesse se dresse, toute d'or, façonnée par une main barbare.
  etymology: Féminin de deus, « dieu ».
  etymons: [deus]
  descendants: [déesse]
  related: [deus, numen, divinus]

- headword: incipio
  rank: 550
  partOfSpeech: verb
  morphology: { model: capio, perfect: incep, supine: incept }
  child: Commencer quelque chose.
  senses:
    - text: commencer, entreprendre
      quotation:
        text: Incipe Maenalios mecum, mea tibia, versus.
        author: Virgile
        passage: Bucoliques, 8.21
        translation: Commence avec moi, ma flûte, des vers du Ménale.
    - débuter, avoir son commencement
  etymology: "De in et capio : « prendre en main »."
  etymons: [in, capio]
  descendants: [incipit]
  related: [coepi, initium, desino]

- headword: mollis
  rank: 551
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: mollior, superlative: mollissimus }
  child: Mou et doux, comme un coussin.
  senses:
    - mou, souple
    - text: doux, tendre
      quotation:
        text: Dulcibus est verbis mollis alendus amor.
        author: Ovide
        passage: L'Art d'aimer, 2.152
        translation: Il faut nourrir le tendre amour de douces paroles.
    - faible, sans énergie
  etymology: D'un adjectif indo-européen signifiant « tendre ».
  descendants: [mou, mollet, mollusque, ramollir]
  related: [durus, tener, lenis]

- headword: motus
  rank: 552
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Un mouvement, quand quelque chose bouge.
  senses:
    - text: mouvement, geste
      quotation:
        text: Adnuit et motu signa secunda dedit.
        author: Ovide
        passage: Amours, 3.2.58
        translation: Elle acquiesça et, d'un mouvement, donna un signe favorable.
    - émotion (motus animi)
    - soulèvement, révolte
  etymology: De moveo, « mouvoir ».
  etymons: [moveo]
  descendants: [motion]
  related: [moveo, impetus, quies]

- headword: multo
  rank: 553
  partOfSpeech: adverb
  child: Beaucoup, comme dans « beaucoup plus grand ».
  senses:
    - beaucoup, de beaucoup (devant un comparatif)
    - longtemps (multo ante, multo post)
  etymology: Ablatif neutre de multus.
  etymons: [multus]
  related: [multum, paulo, longe]

- headword: intersum
  rank: 554
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: sum, perfect: interfu, supine: inter }
  child: Être là avec les autres et participer.
  senses:
    - text: assister à, participer à
      labels: [+ datif]
      quotation:
        text: Accelerat Caesar, ut proelio intersit.
        author: César
        passage: Guerre des Gaules, 7.87.3
        translation: César se hâte pour prendre part au combat.
    - être entre, différer
    - text: il importe (interest)
      labels: [impersonnel]
  etymology: De inter, « entre », et sum, « être ».
  etymons: [inter, sum]
  descendants: [intérêt, intéresser]
  related: [adsum, differo, sum]

- headword: pertineo
  rank: 555
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: moneo, perfect: pertinu, passive: none }
  child: Aller jusqu'à un endroit, comme un pont jusqu'à l'autre rive.
  senses:
    - text: s'étendre jusqu'à, aboutir à
      labels: [+ ad et l'accusatif]
      quotation:
        text: Ex eo oppido pons ad Helvetios pertinet.
        author: César
        passage: Guerre des Gaules, 1.6.3
        translation: De cette ville, un pont s'étend jusque chez les Helvètes.
    - text: concerner, se rapporter à
      labels: [+ ad et l'accusatif]
    - tendre à, viser à
  etymology: De per et teneo, « tenir ».
  etymons: [per, teneo]
  descendants: [appartenir, pertinent]
  related: [attineo, teneo, specto]

- headword: proficiscor
  rank: 556
  partOfSpeech: verb
  morphology: { model: lego, supine: profect }
  child: Partir, se mettre en route.
  senses:
    - text: partir, se mettre en route
      quotation:
        text: Ille laetus in castra Iugurthae proficiscitur.
        author: Salluste
        passage: Guerre de Jugurtha, 112
        translation: Lui, tout joyeux, part pour le camp de Jugurtha.
    - text: provenir de, émaner de
      labels: [+ ab et l'ablatif]
  etymology: De la famille de proficio, « avancer ».
  etymons: [proficio]
  related: [abeo, discedo, pervenio]

- headword: tango
  rank: 557
  partOfSpeech: verb
  morphology: { model: lego, perfect: tetig, supine: tact }
  child: Toucher avec la main.
  senses:
    - text: toucher
      quotation:
        text: Numquam sine querella aegra tanguntur.
        author: Sénèque
        passage: De la colère, 3.9.5
        translation: On ne touche jamais un point malade sans provoquer une plainte.
    - atteindre, aborder
    - émouvoir
  etymology: D'une racine tag-, « toucher », que l'on retrouve dans integer.
  etymons: [integer]
  descendants: [tact, tactile, tangible, tangente]
  related: [contingo, integer]

- headword: comes
  rank: 558
  partOfSpeech: noun
  gender: common
  morphology: { model: consul, stem: comit }
  child: Celui qui fait le chemin avec toi.
  senses:
    - text: compagnon, compagne
      quotation:
        text: Si vis peregrinationes habere iucundas, comitem tuum sana.
        author: Sénèque
        passage: Lettres à Lucilius, 104.20
        translation: Si tu veux faire d'agréables voyages, guéris ton compagnon.
    - membre de la suite (d'un magistrat, de l'empereur)
  etymology: "De cum et eo : « qui va avec »."
  etymons: [cum#1, eo]
  descendants: [comte, comté, connétable]
  related: [socius, amicus, comitor]

- headword: carus
  rank: 559
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: carior, superlative: carissimus }
  child: Que l'on aime beaucoup.
  senses:
    - text: cher, aimé
      quotation:
        text: Nemo umquam multitudini fuit carior.
        author: Cicéron
        passage: Des devoirs, 3.80
        translation: Jamais personne ne fut plus cher à la foule.
    - coûteux, précieux
  etymology: D'une racine indo-européenne signifiant « désirer, aimer ».
  descendants: [cher, chérir, charité, caresse]
  related: [caritas, gratus, vilis]

- headword: campus
  rank: 560
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Un grand terrain tout plat.
  senses:
    - text: plaine, terrain plat
      quotation:
        text: Erat ex oppido Alesia despectus in campum.
        author: César
        passage: Guerre des Gaules, 7.79.3
        translation: De la place d'Alésia, la vue plongeait sur la plaine.
    - champ de bataille
    - Champ de Mars (à Rome)
  etymology: Origine incertaine.
  descendants: [champ, campagne, camp, campus]
  related: [ager, mons, arvum]

- headword: prope
  rank: 561
  partOfSpeech: adverb
  morphology: { comparative: propius, superlative: proxime }
  child: Tout près.
  senses:
    - près, à proximité
    - presque
    - text: près de
      labels: [préposition, + accusatif]
  etymology: Sans doute formé sur pro, « devant ».
  etymons: [pro]
  descendants: [proche, approcher]
  related: [procul, propior, propter]

- headword: morbus
  rank: 562
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Une maladie.
  senses:
    - text: maladie
      quotation:
        text: Morborum quoque te causas et signa docebo.
        author: Virgile
        passage: Géorgiques, 3.440
        translation: Je t'apprendrai aussi les causes et les signes des maladies.
    - mal de l'âme, passion
  etymology: Origine incertaine.
  descendants: [morbide]
  related: [aeger, valetudo, medicus]

- headword: augeo
  rank: 563
  partOfSpeech: verb
  morphology: { model: moneo, perfect: aux, supine: auct }
  child: Rendre plus grand.
  senses:
    - text: augmenter, accroître
      quotation:
        text: Aut augemus dolorem aut fingimus aut praecipimus.
        author: Sénèque
        passage: Lettres à Lucilius, 13.5
        translation: Notre douleur, nous l'augmentons, nous l'imaginons ou nous la devançons.
    - enrichir, combler, honorer
  etymology: Verbe indo-européen, apparenté au grec αὐξάνω.
  etymons: [αὐξάνω]
  descendants: [augmenter, auteur]
  related: [cresco, auctor, minuo]

- headword: velut
  rank: 564
  partOfSpeech: adverb
  morphology: { variants: [veluti] }
  child: Comme, de la même façon.
  senses:
    - comme, de même que
    - par exemple
    - text: comme si (velut si)
      labels: [+ subjonctif]
  etymology: De vel et ut.
  etymons: [vel, ut]
  related: [sicut, tamquam, quasi]

- headword: interficio
  rank: 565
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: capio, perfect: interfec, supine: interfect }
  child: Tuer.
  senses:
    - text: tuer, mettre à mort
      quotation:
        text: Hos studiose foveis captos interficiunt.
        author: César
        passage: Guerre des Gaules, 6.28.2
        translation: Ils mettent beaucoup d'ardeur à les prendre dans des fosses et les tuent.
    - détruire, anéantir
  etymology: De inter, marquant la suppression, et facio.
  etymons: [inter, facio]
  related: [occido, neco, caedo]

- headword: contra
  homograph: 1
  rank: 566
  partOfSpeech: adverb
  child: Au contraire.
  senses:
    - au contraire, en revanche
    - en face, vis-à-vis
    - en retour, en réponse
  etymology: Même mot que la préposition contra, dont c'est l'emploi premier.
  etymons: [contra]
  descendants: [contre]
  related: [contra, contrarius, immo]

- headword: discedo
  rank: 567
  partOfSpeech: verb
  morphology: { model: lego, perfect: discess, supine: discess, passive: impersonal }
  child: S'en aller, quitter un endroit.
  senses:
    - text: s'éloigner, s'en aller
      quotation:
        text: Quae cum essent dicta, discessimus.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 4.80
        translation: Sur ces paroles, nous nous en allâmes.
    - se séparer, s'écarter
    - text: renoncer à
      labels: [+ ab et l'ablatif]
  etymology: De dis-, marquant la séparation, et cedo, « aller ».
  etymons: [cedo]
  related: [abeo, accedo, recedo]

- headword: tribunus
  rank: 568
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: dominus }
  child: Un Romain élu pour défendre le peuple.
  senses:
    - "tribun (tribunus plebis : tribun de la plèbe)"
    - text: tribun militaire (officier de la légion)
      quotation:
        text: Stationem in castris agebat Iulius Martialis tribunus.
        author: Tacite
        passage: Histoires, 1.28
        translation: Le tribun Julius Martialis était de garde au camp.
  etymology: "De tribus : d'abord le chef d'une tribu."
  etymons: [tribus]
  descendants: [tribun, tribunal, tribune]
  related: [plebs, magistratus, centurio]

- headword: facilis
  rank: 569
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: facilior, superlative: facillimus }
  child: Facile, qui ne demande pas d'effort.
  senses:
    - text: facile, aisé
      quotation:
        text: Haec ad iudicandum sunt facillima.
        author: Cicéron
        passage: Des devoirs, 3.30
        translation: Ces questions sont très faciles à juger.
    - accommodant, complaisant
  etymology: "De facio : « faisable »."
  etymons: [facio]
  descendants: [facile, facilité, faciliter]
  related: [difficilis, facile, facultas]

- headword: anima
  rank: 570
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Le souffle qui fait que l'on est vivant.
  senses:
    - text: âme, souffle
      quotation:
        text: Sed quaedam animam habent nec sunt animalia.
        author: Sénèque
        passage: Lettres à Lucilius, 58.10
        translation: Mais certains êtres ont une âme sans être des animaux.
    - vie
    - âme d'un mort, ombre
  etymology: De la racine indo-européenne « respirer », celle du grec ἄνεμος, « vent ».
  etymons: [ἄνεμος]
  descendants: [âme, animer, animal]
  related: [animus, spiritus, corpus]

- headword: virgo
  rank: 571
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: virgin }
  child: Une jeune fille qui n'est pas mariée.
  senses:
    - text: jeune fille, vierge
      quotation:
        text: Talis virgo dabat ore colores.
        author: Virgile
        passage: Énéide, 12.69
        translation: Telles étaient les couleurs qui paraissaient sur le visage de la jeune fille.
    - Vierge (constellation)
  etymology: Origine inconnue.
  descendants: [vierge, virginal]
  related: [puella, mulier, femina]

- headword: memini
  rank: 572
  partOfSpeech: verb
  morphology: { model: memini, perfect: memin, forms: { imperative future active second singular: memento, imperative future active second plural: mementote } }
  child: Se souvenir de quelque chose.
  senses:
    - text: se souvenir, se rappeler
      labels: [+ génitif ou accusatif]
      quotation:
        text: Numeros memini, si verba tenerem.
        author: Virgile
        passage: Bucoliques, 9.45
        translation: Je me souviens de l'air, si seulement je tenais les paroles.
    - faire mention de
  etymology: Ancien parfait à redoublement de la racine men-, celle de mens. Il a le sens d'un présent.
  etymons: [mens]
  descendants: [mémento]
  related: [memoria, obliviscor, moneo]

- headword: erro
  rank: 573
  partOfSpeech: verb
  morphology: { model: amo, passive: impersonal }
  child: Marcher au hasard, sans savoir où l'on va.
  senses:
    - text: errer, aller au hasard
      quotation:
        text: Excutimur cursu, et caecis erramus in undis.
        author: Virgile
        passage: Énéide, 3.200
        translation: Nous sommes jetés hors de notre route et nous errons sur les flots obscurs.
    - se tromper, faire erreur
  etymology: D'une racine indo-européenne signifiant « s'égarer ».
  descendants: [errer, erreur, erroné, aberrant]
  related: [error, vagus, fallo]

- headword: tueor
  rank: 574
  partOfSpeech: verb
  morphology: { model: moneo, supine: tuit }
  child: Veiller sur quelqu'un pour le protéger.
  senses:
    - text: protéger, défendre
      quotation:
        text: Gladiatores quoque ars tuetur, ira denudat.
        author: Sénèque
        passage: De la colère, 1.11.2
        translation: Les gladiateurs eux aussi, l'art les protège, la colère les découvre.
    - text: regarder, observer
      labels: [poétique]
  etymology: Origine incertaine.
  descendants: [tuteur, tutelle, intuition]
  related: [tutus, defendo, servo]

- headword: facies
  rank: 575
  partOfSpeech: noun
  gender: feminine
  morphology: { model: dies, forms: { genitive plural: '-', dative plural: '-', ablative plural: '-' } }
  child: Le visage, ou la forme que l'on voit.
  senses:
    - text: visage, figure
      quotation:
        text: Habebat quidam filiam turpissimam Idemque insignem pulchra facie filium.
        author: Phèdre
        passage: Fables, 3.8.2
        translation: Un homme avait une fille très laide, et aussi un fils remarquable par son beau visage.
    - aspect, forme extérieure
  etymology: "De la famille de facio : la façon dont une chose est faite."
  etymons: [facio]
  descendants: [face, facial, façade, surface]
  related: [vultus, os, forma]

- headword: forum
  rank: 576
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: La grande place où les Romains se retrouvent.
  senses:
    - forum, place publique
    - marché
    - text: tribunaux, vie publique
      quotation:
        text: Lis ad forum deducta est, vespa iudice.
        author: Phèdre
        passage: Fables, 3.13.3
        translation: Le litige fut porté devant le tribunal, avec la guêpe pour juge.
  etymology: "Sans doute de la famille de fores, « porte » : d'abord l'enclos devant la maison."
  descendants: [forum, for]
  related: [curia, contio, urbs]

- headword: pugno
  rank: 577
  partOfSpeech: verb
  morphology: { model: amo, passive: impersonal }
  child: Se battre.
  senses:
    - text: combattre, se battre
      quotation:
        text: Acriter in eo loco pugnatum est.
        author: César
        passage: Guerre des Gaules, 2.10.1
        translation: On combattit avec acharnement en cet endroit.
    - lutter, s'efforcer
    - être en contradiction
  etymology: De pugnus, « poing ».
  etymons: [pugnus]
  descendants: [pugnace, répugner]
  related: [pugna, proelium, oppugno]

- headword: opera
  rank: 578
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Le mal que l'on se donne pour faire un travail.
  senses:
    - text: "travail, effort (operam dare : s'appliquer à)"
      quotation:
        text: Multum tamen operae inpendi verbis non oportet.
        author: Sénèque
        passage: Lettres à Lucilius, 75.3
        translation: Il ne faut pourtant pas dépenser beaucoup d'effort pour les mots.
    - service, aide
    - text: ouvriers, hommes de main
      labels: [au pluriel]
  etymology: Féminin tiré de opus, « ouvrage ».
  etymons: [opus]
  descendants: [œuvre, opéra, ouvrier, manœuvre]
  related: [opus, labor, cura]

- headword: censeo
  rank: 579
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: moneo, perfect: censu, supine: cens }
  child: Donner son avis.
  senses:
    - text: être d'avis, estimer
      quotation:
        text: Senati decretum fit, sicuti ille censuerat.
        author: Salluste
        passage: Conjuration de Catilina, 53
        translation: Le sénat rend un décret conforme à l'avis qu'il avait exprimé.
    - décider (en parlant du sénat)
    - recenser, évaluer
  etymology: D'une racine indo-européenne signifiant « déclarer solennellement ».
  descendants: [recenser, censé, censure]
  related: [censor, puto, decerno]

- headword: prohibeo
  rank: 580
  partOfSpeech: verb
  morphology: { model: moneo, perfect: prohibu, supine: prohibit }
  child: Empêcher quelqu'un de faire quelque chose.
  senses:
    - text: empêcher, interdire
      quotation:
        text: Conantes dicere prohibuit et in catenas coniecit.
        author: César
        passage: Guerre des Gaules, 1.47.5
        translation: Comme ils tentaient de parler, il les en empêcha et les jeta aux fers.
    - écarter, tenir éloigné
    - protéger, préserver
  etymology: "De pro et habeo : « tenir à distance »."
  etymons: [pro, habeo]
  descendants: [prohiber, prohibition]
  related: [veto, impedio, permitto]

- headword: contemno
  rank: 581
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: contemps, supine: contempt }
  child: Trouver qu'une chose ne vaut rien.
  senses:
    - text: mépriser, dédaigner
      quotation:
        text: Effugere ista non potes, contemnere potes.
        author: Sénèque
        passage: Lettres à Lucilius, 107.3
        translation: Tu ne peux échapper à ces maux, tu peux les mépriser.
    - braver, ne pas craindre
  etymology: De cum, à valeur intensive, et temno, « mépriser ».
  etymons: [cum#1, temno]
  descendants: [contempteur]
  related: [sperno, despicio, neglego]

- headword: jungo
  rank: 582
  partOfSpeech: verb
  morphology: { model: lego, perfect: junx, supine: junct }
  child: Attacher deux choses ensemble.
  senses:
    - text: joindre, unir
      quotation:
        text: Iungimus hospitio dextras, et tecta subimus.
        author: Virgile
        passage: Énéide, 3.83
        translation: Nous joignons nos mains en signe d'hospitalité et entrons dans la demeure.
    - atteler
  etymology: De la racine de jugum, « joug », et du grec ζεύγνυμι.
  etymons: [jugum, ζεύγνυμι]
  descendants: [joindre, jonction, conjonction, joint]
  related: [jugum, conjux, divido]

- headword: soror
  rank: 583
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: soror }
  child: "La sœur : une fille qui a les mêmes parents que toi."
  senses:
    - text: sœur
      quotation:
        text: Hoc visum nulli, non ipsi effata sorori.
        author: Virgile
        passage: Énéide, 4.456
        translation: Cette vision, elle ne l'a dite à personne, pas même à sa sœur.
    - cousine, compagne
  etymology: Nom indo-européen de la sœur, comme l'allemand Schwester.
  descendants: [sœur]
  related: [frater, filia, mater]

- headword: praemium
  rank: 584
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Ce que l'on reçoit quand on a bien fait.
  senses:
    - text: récompense, prix
      quotation:
        text: Sed hoc feretis pro iudicio praemium.
        author: Phèdre
        passage: Fables, 4.18.30
        translation: Mais voici la récompense que vous emporterez pour votre jugement.
    - avantage, butin
  etymology: "De prae et emo, « prendre » : la part du butin prise en premier."
  etymons: [prae, emo]
  descendants: [prime]
  related: [pretium, donum, poena]

- headword: cerno
  rank: 585
  partOfSpeech: verb
  morphology: { model: lego, perfect: crev, supine: cret }
  child: Bien voir quelque chose.
  senses:
    - text: distinguer, apercevoir
      quotation:
        text: Nihil diligenter in fluctu cernitur.
        author: Sénèque
        passage: De la colère, 3.12.4
        translation: On ne distingue rien nettement dans l'agitation des flots.
    - comprendre, discerner
    - décider, trancher
  etymology: D'une racine signifiant « trier », celle du grec κρίνω.
  etymons: [κρίνω]
  descendants: [discerner, concerner, décerner]
  related: [video, certus, decerno]

- headword: consulo
  rank: 586
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: consulu, supine: consult }
  child: Demander conseil à quelqu'un.
  senses:
    - text: consulter, demander conseil à
      labels: [+ accusatif]
    - délibérer
    - text: veiller sur, prendre soin de
      labels: [+ datif]
      quotation:
        text: Itaque perterritis omnibus sibi quisque consulebat.
        author: César
        passage: Guerre civile, 2.43.2
        translation: Aussi, dans la terreur générale, chacun ne veillait-il qu'à son propre salut.
  etymology: De la même famille que consul et consilium ; la racine est discutée.
  etymons: [consul, consilium]
  descendants: [consulter, consultation]
  related: [consilium, consul, delibero]

- headword: adversus
  rank: 587
  partOfSpeech: preposition
  morphology: { variants: [adversum] }
  child: Contre quelqu'un.
  senses:
    - text: contre
      labels: [+ accusatif]
    - text: envers, à l'égard de
      labels: [+ accusatif]
    - text: en face de
      labels: [+ accusatif]
  etymology: Participe figé de adverto, « tourner vers ».
  etymons: [adverto]
  descendants: [adversaire]
  related: [contra, adversus#1, erga]

- headword: brevis
  rank: 588
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: brevior, superlative: brevissimus }
  child: Court, qui ne dure pas longtemps.
  senses:
    - text: court, bref
      quotation:
        text: Nulla vita est non brevis.
        author: Sénèque
        passage: Lettres à Lucilius, 77.20
        translation: Il n'est pas de vie qui ne soit brève.
    - petit, peu profond
    - en peu de temps (brevi)
  etymology: Apparenté au grec βραχύς, « court ».
  etymons: [βραχύς]
  descendants: [bref, abréger, brièveté, brevet]
  related: [longus, parvus, exiguus]

- headword: reperio
  rank: 589
  partOfSpeech: verb
  morphology: { model: audio, perfect: repper/reper, supine: repert }
  child: Trouver ce que l'on cherchait.
  senses:
    - text: trouver, découvrir
      quotation:
        text: Quod quemadmodum fieri possit, non reperio.
        author: Sénèque
        passage: Lettres à Lucilius, 85.19
        translation: Comment cela pourrait se faire, je ne le trouve pas.
    - retrouver
    - imaginer, inventer
  etymology: De re- et pario, « procurer ».
  etymons: [pario]
  descendants: [répertoire]
  related: [invenio, quaero, pario]

- headword: utilis
  rank: 590
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: utilior, superlative: utilissimus }
  child: Qui sert à quelque chose.
  senses:
    - text: utile, avantageux
      quotation:
        text: Nisi utile est quod facimus, stulta est gloria.
        author: Phèdre
        passage: Fables, 3.17.12
        translation: Si ce que nous faisons n'est pas utile, sotte en est la gloire.
    - text: propre à, bon pour
      labels: [+ datif]
  etymology: De utor, « se servir de ».
  etymons: [utor]
  descendants: [utile, utiliser, inutile]
  related: [utilitas, inutilis, prosum]

- headword: interim
  rank: 591
  partOfSpeech: adverb
  child: Pendant ce temps-là.
  senses:
    - pendant ce temps, en attendant
    - parfois (à l'époque impériale)
  etymology: De inter, « entre ».
  etymons: [inter]
  descendants: [intérim, intérimaire]
  related: [interea, dum]

- headword: committo
  rank: 592
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: commis, supine: commiss }
  child: Donner quelque chose à garder à quelqu'un de confiance.
  senses:
    - text: confier, remettre
      quotation:
        text: Salutem tibi non committo meam.
        author: Phèdre
        passage: Fables, appendix.30.12
        translation: Je ne te confie pas mon salut.
    - "engager (proelium committere : engager le combat)"
    - commettre (une faute)
    - joindre, mettre aux prises
  etymology: "De cum et mitto : « mettre ensemble »."
  etymons: [cum#1, mitto]
  descendants: [commettre, commission, commissaire]
  related: [credo, mando, mitto]

- headword: frango
  rank: 593
  partOfSpeech: verb
  morphology: { model: lego, perfect: freg, supine: fract }
  child: Casser en morceaux.
  senses:
    - text: briser, casser
      quotation:
        text: Hoc est non dividere, sed frangere.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 2.26
        translation: Cela, ce n'est pas diviser, c'est briser.
    - abattre, affaiblir, fléchir
  etymology: D'une racine indo-européenne, celle de l'anglais break.
  descendants: [fracture, fragile, fraction, fragment]
  related: [rumpo, fragilis, caedo]

- headword: aura
  rank: 594
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Un petit vent léger.
  senses:
    - text: brise, souffle
      quotation:
        text: Lenis alit flammas, grandior aura necat.
        author: Ovide
        passage: Remèdes à l'amour, 808
        translation: Une brise légère nourrit les flammes, une plus forte les tue.
    - text: airs, ciel
      labels: [au pluriel, poétique]
    - "faveur (aura popularis : la faveur du peuple)"
  etymology: Emprunt au grec αὔρα, « brise ».
  etymons: [αὔρα]
  descendants: [aura, orage]
  related: [ventus, aer, spiritus]

- headword: privatus
  rank: 595
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus }
  child: Qui est à une seule personne, pas à tout le monde.
  senses:
    - text: privé, particulier
      quotation:
        text: Abduc illum a privata causa ad publicam.
        author: Sénèque
        passage: Lettres à Lucilius, 24.16
        translation: Fais-le passer d'une cause privée à la cause publique.
    - text: simple citoyen (sans charge publique)
      labels: [employé comme nom]
  etymology: Participe de privo, « mettre à part ».
  etymons: [privo]
  descendants: [privé, privatiser]
  related: [publicus, proprius, communis]

- headword: victoria
  rank: 596
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La victoire, quand on a gagné.
  senses:
    - text: victoire
      quotation:
        text: Nec victoriam sperant nec reditum.
        author: Sénèque
        passage: Lettres à Lucilius, 82.20
        translation: Ils n'espèrent ni la victoire ni le retour.
    - Victoire (la déesse)
  etymology: De victor, « vainqueur ».
  etymons: [victor]
  descendants: [victoire, victorieux]
  related: [vinco, victor, clades]

- headword: posco
  rank: 597
  partOfSpeech: verb
  morphology: { model: lego, perfect: poposc }
  child: Réclamer quelque chose.
  senses:
    - text: réclamer, exiger
      quotation:
        text: Sufficit ad id natura, quod poscit.
        author: Sénèque
        passage: Lettres à Lucilius, 90.19
        translation: La nature suffit à ce qu'elle réclame.
    - text: demander (quelque chose à quelqu'un)
      labels: [+ deux accusatifs]
  etymology: De la racine indo-européenne « demander », celle de prex.
  etymons: [prex]
  related: [postulo, peto, exigo]

- headword: pulcher
  rank: 598
  partOfSpeech: adjective
  morphology: { model: pulcher, stem: pulchr, comparative: pulchrior, superlative: pulcherrimus }
  child: Beau, agréable à regarder.
  senses:
    - text: beau, joli
      quotation:
        text: Nihil est virtute praestantius, nihil pulchrius.
        author: Sénèque
        passage: Lettres à Lucilius, 67.16
        translation: Rien n'est supérieur à la vertu, rien n'est plus beau.
    - noble, glorieux
  etymology: Origine inconnue.
  related: [formosus, turpis, pulchritudo]

- headword: praeda
  rank: 599
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: rosa }
  child: Ce que l'on a pris à la chasse ou à la guerre.
  senses:
    - text: butin, dépouilles
      quotation:
        text: Invitati praeda longius procedunt.
        author: César
        passage: Guerre des Gaules, 6.35.7
        translation: Attirés par le butin, ils s'avancent plus loin.
    - proie, prise
    - gain, profit
  etymology: De prae et, sans doute, de la racine de prehendo, « saisir ».
  etymons: [prae, prehendo]
  descendants: [proie, prédateur, déprédation]
  related: [spolium, rapio, praedo]

- headword: nondum
  rank: 600
  partOfSpeech: adverb
  child: Pas encore.
  senses:
    - pas encore, ne… pas encore
  etymology: De non et dum.
  etymons: [non, dum]
  related: [adhuc, jam]
