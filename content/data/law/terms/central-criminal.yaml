- headword: infraction
  domain: criminal
  minLevel: 1
  plain: Toute action que la loi interdit et punit, qu'elle soit petite ou très grave.
  licence: Action ou omission que la loi définit et punit d'une peine. Selon sa gravité, elle constitue un crime, un délit ou une contravention.
  master: Comportement incriminé, classiquement analysé en un élément légal, un élément matériel et un élément moral. Sa place dans la classification tripartite, que révèle la peine encourue, commande la source du texte, la juridiction, la prescription et la répression de la tentative.
  articles: [pen 111-1]
  related: [crime, délit, contravention]
- headword: crime
  domain: criminal
  minLevel: 1
  plain: Acte interdit parmi les plus graves de tous, puni de très longues années de prison.
  licence: Infraction de la catégorie la plus grave, punie de la réclusion ou de la détention, dont le maximum va de quinze ans à la perpétuité.
  master: Infraction toujours intentionnelle, dont la tentative est toujours punissable et l'instruction obligatoire. Il relève de la cour d'assises ou de la cour criminelle départementale ; l'action publique se prescrit en principe par vingt ans, et jamais pour les crimes contre l'humanité.
  articles: [pen 111-1, pen 131-1]
  contrasts: [délit, contravention]
  related: [infraction, meurtre]
- headword: délit
  domain: criminal
  minLevel: 2
  plain: Acte interdit de gravité moyenne, comme un vol, qui peut conduire en prison.
  licence: Infraction de gravité intermédiaire, jugée par le tribunal correctionnel. Elle est punie notamment d'un emprisonnement de dix ans au plus ou d'une amende d'au moins 3 750 euros.
  master: Infraction punie de peines correctionnelles, en principe intentionnelle, sauf si la loi vise l'imprudence ou la mise en danger. Sa tentative n'est punissable que si un texte le prévoit ; l'instruction est facultative et l'action publique se prescrit en principe par six ans.
  otherSenses:
    - domain: civil
      text: Fait illicite et intentionnel qui cause un dommage et oblige à le réparer, par opposition au quasi-délit.
  articles: [pen 131-3, cpp 381]
  contrasts: [contravention]
  related: [infraction]
- headword: contravention
  domain: criminal
  minLevel: 1
  plain: Petite faute punie par la loi sans prison, comme garer sa voiture à un endroit interdit.
  licence: Infraction de la catégorie la moins grave, répartie en cinq classes et jugée par le tribunal de police. Elle n'est jamais punie d'emprisonnement.
  master: Infraction définie par le règlement, dans les limites de peine fixées par la loi, et constituée le plus souvent par le seul fait matériel, sauf force majeure. Sa tentative n'est pas punissable, ses amendes se cumulent et l'action publique se prescrit par un an.
  articles: [pen 131-12, pen 131-13]
  related: [infraction, amende]
- headword: peine
  domain: criminal
  minLevel: 1
  plain: Punition décidée par un juge contre une personne qui n'a pas respecté la loi.
  licence: Sanction que la loi attache à une infraction et que le juge répressif inflige au coupable. Elle vise à le punir et à favoriser sa réinsertion.
  master: Sanction à la fois rétributive et resocialisante, soumise aux principes de légalité, de nécessité, de personnalité et d'individualisation. Ces garanties s'étendent à toute sanction ayant le caractère d'une punition, à la différence de la mesure de sûreté, fondée sur la dangerosité.
  articles: [pen 130-1, pen 132-1]
  related: [amende, sursis]
- headword: amende
  domain: criminal
  minLevel: 1
  plain: Argent qu'il faut payer à l'État quand on a fait une chose interdite.
  licence: Peine pécuniaire qui oblige le condamné à verser une somme au Trésor public. La victime n'en reçoit rien.
  master: Peine patrimoniale, personnelle et inassurable, que le juge fixe et motive selon les ressources et les charges du condamné. Son maximum est quintuplé pour les personnes morales ; sous forme forfaitaire, son paiement éteint l'action publique sans jugement.
  articles: [pen 132-20, pen 131-38]
  related: [peine, contravention]
- headword: légalité des délits et des peines
  domain: criminal
  minLevel: 4
  plain: Règle selon laquelle on ne peut être puni que pour un acte déjà interdit par un texte au moment des faits.
  licence: Principe selon lequel nul ne peut être poursuivi ni puni sans un texte préalable, clair et précis, qui définisse l'infraction et sa sanction.
  master: Garantie contre l'arbitraire, formulée par Beccaria et de valeur constitutionnelle. Elle impose au législateur la précision, au juge l'interprétation stricte, et interdit la rétroactivité de la loi plus sévère ; la Cour européenne l'entend comme une exigence d'accessibilité et de prévisibilité.
  articles: [pen 111-3, ddhc 8, cedh 7]
  synonyms: [légalité criminelle]
  related: [infraction, peine]
- headword: responsabilité pénale
  domain: criminal
  minLevel: 3
  plain: Devoir de rendre des comptes à la société pour un acte interdit, et d'en subir la punition.
  licence: Obligation de rendre compte d'une infraction devant la société et d'en subir la sanction. Elle est personnelle et suppose le discernement.
  master: Imputation d'une infraction à son auteur ou à son complice, qui requiert culpabilité et imputabilité. Elle s'étend depuis 1994 aux personnes morales, hors l'État, pour les faits commis pour leur compte par leurs organes ou représentants ; faits justificatifs, trouble mental et contrainte l'écartent.
  articles: [pen 121-1, pen 121-2]
  related: [infraction, légitime défense]
- headword: tentative
  domain: criminal
  minLevel: 3
  plain: Fait de commencer un acte interdit et de ne pas réussir, sans avoir renoncé de soi-même.
  licence: Commencement d'exécution d'une infraction, qui n'est interrompu ou n'échoue que pour des raisons étrangères à la volonté de son auteur. Elle fait encourir la même peine que l'infraction consommée.
  master: Entreprise inachevée, punissable pour tout crime et pour les délits que la loi désigne. Elle exige, au-delà des actes préparatoires, un acte tendant directement à la consommation, sans désistement volontaire ; la jurisprudence y assimile l'infraction impossible.
  articles: [pen 121-4, pen 121-5]
  contrasts: [complicité]
  related: [infraction]
- headword: complicité
  domain: criminal
  minLevel: 2
  plain: Fait d'aider ou de pousser exprès quelqu'un à commettre un acte interdit.
  licence: Participation consciente à l'infraction d'autrui, par aide, assistance, provocation ou instructions. Celui qui s'y livre est puni comme un auteur.
  master: Mode accessoire de participation, qui emprunte sa criminalité à un fait principal punissable, même si l'auteur n'est pas puni. Elle suppose un concours intentionnel, en principe positif, antérieur ou concomitant ; la tenter n'est pas punissable, d'où l'incrimination autonome du mandat criminel.
  articles: [pen 121-6, pen 121-7]
  related: [infraction]
- headword: légitime défense
  domain: criminal
  minLevel: 2
  plain: Droit de repousser une attaque au moment où elle a lieu, sans frapper plus fort qu'il ne faut.
  licence: Fait justificatif dont bénéficie celui qui riposte à une agression actuelle et injuste par un acte nécessaire, simultané et proportionné.
  master: Cause objective d'irresponsabilité, qui exclut aussi la responsabilité civile envers l'agresseur. Elle ne justifie jamais l'homicide volontaire pour protéger un bien ; elle est présumée, sauf preuve contraire, contre l'intrusion nocturne par effraction, violence ou ruse dans un lieu habité.
  articles: [pen 122-5, pen 122-6]
  contrasts: [état de nécessité]
  related: [responsabilité pénale]
- headword: état de nécessité
  domain: criminal
  minLevel: 4
  plain: Situation où l'on peut enfreindre la loi pour échapper à un danger, comme briser une vitre pour sauver un enfant du feu.
  licence: Fait justificatif dont bénéficie celui qui, hors de toute agression, commet une infraction pour écarter un danger actuel ou imminent, par des moyens proportionnés.
  master: Cause d'irresponsabilité fondée sur la balance des intérêts, admise par les juges depuis l'affaire Ménard de 1898 et codifiée en 1994. Le danger doit être réel et, selon la jurisprudence, ne pas venir d'une faute antérieure de l'agent ; l'infraction doit être le seul moyen de l'éviter.
  articles: [pen 122-7]
  related: [responsabilité pénale]
- headword: récidive
  domain: criminal
  minLevel: 3
  plain: Fait de recommencer à enfreindre la loi après avoir déjà été condamné, ce qui expose à une punition plus lourde.
  licence: Commission d'une nouvelle infraction après une condamnation définitive, dans les conditions de nature et de délai fixées par la loi. Elle aggrave la peine encourue.
  master: Cause générale d'aggravation qui suppose deux termes, une condamnation définitive puis une nouvelle infraction. Générale ou spéciale, perpétuelle ou temporaire, elle double le plus souvent le maximum encouru ; hors de ses conditions il y a réitération, et concours faute de condamnation intermédiaire.
  articles: [pen 132-8, pen 132-10]
  related: [peine]
- headword: sursis
  domain: criminal
  minLevel: 3
  plain: Chance laissée à un condamné de ne pas subir sa punition s'il se conduit bien pendant un certain temps.
  licence: Suspension totale ou partielle de l'exécution d'une peine, révocable en cas de nouvelle condamnation ou de manquement pendant un délai d'épreuve.
  master: Mode de personnalisation qui dispense sous condition d'exécuter la peine. Simple, il rend la condamnation non avenue après cinq ans sans révocation en matière criminelle ou correctionnelle ; probatoire, il soumet le condamné à des obligations que suit le juge de l'application des peines.
  articles: [pen 132-29, pen 132-40]
  related: [peine]
- headword: vol
  domain: criminal
  minLevel: 1
  plain: Fait de prendre ce qui appartient à quelqu'un d'autre, sans sa permission.
  licence: Fait de soustraire frauduleusement une chose appartenant à autrui. Sans circonstance aggravante, il est puni de trois ans d'emprisonnement et de 45 000 euros d'amende.
  master: Appropriation frauduleuse instantanée, que l'absence de remise volontaire sépare de l'escroquerie et de l'abus de confiance. Depuis Garçon, la soustraction s'entend aussi de l'usurpation de la possession ; la jurisprudence l'applique à l'usage momentané et à la copie de données.
  articles: [pen 311-1, pen 311-3]
  contrasts: [escroquerie, abus de confiance]
  related: [délit, infraction]
- headword: escroquerie
  domain: criminal
  minLevel: 2
  plain: Fait de tromper quelqu'un par une ruse pour qu'il donne lui-même son argent.
  licence: Délit consistant à obtenir la remise d'un bien ou un service par un faux nom, une fausse qualité, l'abus d'une qualité vraie ou des manœuvres frauduleuses.
  master: Infraction complexe où la tromperie précède et détermine une remise préjudiciable. Le simple mensonge n'est une manœuvre que s'il est conforté par un élément extérieur, écrit, mise en scène ou tiers ; tromper le juge par de fausses pièces en est une forme.
  articles: [pen 313-1]
  contrasts: [abus de confiance]
  related: [dol, délit, infraction]
- headword: abus de confiance
  domain: criminal
  minLevel: 4
  plain: Fait de garder ou d'utiliser pour soi un bien que l'on avait reçu honnêtement pour le rendre ou pour un usage précis.
  licence: Délit consistant à détourner, au préjudice d'autrui, un bien reçu à charge de le rendre, de le représenter ou d'en faire un usage déterminé.
  master: Détournement consécutif à une remise licite et précaire, ce qui exclut en principe les biens reçus en pleine propriété. La jurisprudence l'a étendu aux biens incorporels, au temps de travail du salarié et, en 2024, aux immeubles.
  articles: [pen 314-1]
  related: [abus de biens sociaux, délit, infraction]
- headword: meurtre
  domain: criminal
  minLevel: 3
  plain: Fait de tuer une personne en voulant sa mort.
  licence: Crime consistant à ôter intentionnellement la vie à autrui. Il est puni de trente ans de réclusion et devient un assassinat en cas de préméditation ou de guet-apens.
  master: Homicide commis par un acte positif avec l'intention de tuer, que le juge déduit notamment de l'arme et de la zone visée. Cet animus necandi le sépare des violences mortelles ; le mobile, le consentement de la victime et l'erreur sur la personne sont indifférents.
  articles: [pen 221-1, pen 221-3]
  synonyms: [homicide volontaire]
  contrasts: [homicide involontaire]
  related: [crime, infraction]
- headword: homicide involontaire
  domain: criminal
  minLevel: 3
  plain: Fait de causer la mort de quelqu'un par imprudence, sans l'avoir voulu.
  licence: Délit consistant à causer la mort d'autrui par maladresse, imprudence, négligence ou manquement à une obligation de sécurité.
  master: Infraction non intentionnelle de résultat, inapplicable à l'enfant à naître. Depuis la loi du 10 juillet 2000, une faute simple suffit si la causalité est directe ; indirecte, elle requiert de la personne physique une faute délibérée ou caractérisée.
  articles: [pen 221-6, pen 121-3]
  related: [délit, infraction]
